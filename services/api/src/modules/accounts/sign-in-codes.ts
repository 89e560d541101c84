import { randomInt } from 'node:crypto';
import { ApiError, DAY_MS, MINUTE_MS, SIGN_IN_CODE_LENGTH } from '@nightdome/contracts';
import { desc, eq, lt } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { isSecretEqual, signValues } from '../../security/secrets.ts';
import { signInCodes } from './tables.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPT_COUNT = 5;
/** Unused codes for one address. The daily limit caps guessing at 100 attempts in a million. */
const ADDRESS_LIMITS = [
  { codeCount: 5, windowMs: 15 * MINUTE_MS },
  { codeCount: 20, windowMs: DAY_MS },
];

function hashEmail({ config }: ServerContext, email: string): string {
  return signValues(config.secretKey, 'sign-in-email', email);
}

function hashCode({ config }: ServerContext, email: string, code: string): string {
  return signValues(config.secretKey, 'sign-in-code', email, code);
}

/** The codes of `email`, newest first. Only the newest is valid. */
function listCodes(context: ServerContext, email: string): (typeof signInCodes.$inferSelect)[] {
  return context.database
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.emailHash, hashEmail(context, email)))
    .orderBy(desc(signInCodes.id))
    .all();
}

/** Never reads the users table, so nothing in the reply depends on whether the account exists. */
export async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
  const { database, clock, mailer, logger } = context;
  const nowMs = clock.getTimeMs();
  const earlierCodes = listCodes(context, email);
  for (const { codeCount, windowMs } of ADDRESS_LIMITS) {
    if (earlierCodes[codeCount - 1]?.createdAtMs > nowMs - windowMs) {
      const windowMinutes = windowMs / MINUTE_MS;
      throw new ApiError(
        'RATE_LIMITED',
        `More than ${codeCount} codes in ${windowMinutes} minutes`,
      );
    }
  }

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = hashCode(context, email, code);
  database
    .insert(signInCodes)
    .values({ emailHash: hashEmail(context, email), codeHash, createdAtMs: nowMs })
    .run();
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Nightdome sign-in code`,
      text: [
        `Your Nightdome sign-in code is ${code}`,
        `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
        "If you didn't ask for it, you can ignore this message.",
      ].join('\n\n'),
    });
  } catch (error) {
    database.delete(signInCodes).where(eq(signInCodes.codeHash, codeHash)).run();
    logger.error({ err: error }, 'SMTP delivery failed');
    throw new ApiError('MAIL_DELIVERY_FAILED', 'The SMTP server did not accept the message');
  }
}

/** Throws unless `code` is the valid code of `email`, and makes it unusable afterwards. */
export function consumeSignInCode(context: ServerContext, email: string, code: string): void {
  const { database, clock } = context;
  const [current] = listCodes(context, email);
  if (
    !current ||
    current.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT ||
    clock.getTimeMs() - current.createdAtMs > CODE_LIFETIME_MINUTES * MINUTE_MS
  ) {
    throw new ApiError('CODE_EXPIRED', 'The code is no longer valid; request a new one');
  }
  if (!isSecretEqual(hashCode(context, email, code), current.codeHash)) {
    database
      .update(signInCodes)
      .set({ failedAttemptCount: current.failedAttemptCount + 1 })
      .where(eq(signInCodes.id, current.id))
      .run();
    throw new ApiError('CODE_INVALID', 'The code does not match');
  }
  database.delete(signInCodes).where(eq(signInCodes.emailHash, current.emailHash)).run();
}

export function deleteOldSignInCodes({ database, clock }: ServerContext): void {
  database
    .delete(signInCodes)
    .where(lt(signInCodes.createdAtMs, clock.getTimeMs() - DAY_MS))
    .run();
}
