import type { Clock } from '@nightdome/contracts';
import type { Logger } from 'pino';
import type { StackAnalyzer } from './analysis/stack-analyzer.ts';
import type { Hardware } from './hardware.ts';
import type { ReceiversConfig } from './receivers/index.ts';

export interface AgentConfig {
  stateDirectory: string;
  queueLimitBytes: number;
  receivers: ReceiversConfig;
}

/** Everything that an entry point hands to the agent. */
export interface AgentContext extends Hardware {
  config: AgentConfig;
  stackAnalyzer: StackAnalyzer;
  clock: Clock;
  logger: Logger;
}
