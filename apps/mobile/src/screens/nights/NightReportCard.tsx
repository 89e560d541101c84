import {
  MINUTE_MS,
  type LocalTimeRules,
  type NightDetail,
  type NightReport,
} from '@nightdome/contracts';
import { sort, sum } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Figures } from '../../components/Figures.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatNumber, formatPercent, MISSING_VALUE } from '../../format/quantities.ts';
import { formatDuration, formatTime } from '../../format/time.ts';
import { t } from '../../i18n/index.ts';

const MAX_LISTED_GAP_COUNT = 4;

type Gap = NightReport['gaps'][number];
type ReasonCount = NightReport['skippedFrames' | 'trailExclusions'][number];

interface ReportLine {
  label: string;
  value: string;
}

function getGapDurationMs({ startAt, endAt }: Gap): number {
  return Math.round((Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS) * MINUTE_MS;
}

/** The longest gaps in time order, and one line for the rest. */
function describeGaps(gaps: Gap[], rules: LocalTimeRules): ReportLine[] {
  const shortGaps = sort(gaps, (gap) => -getGapDurationMs(gap)).slice(MAX_LISTED_GAP_COUNT);
  const lines = gaps
    .filter((gap) => !shortGaps.includes(gap))
    .map((gap) => ({
      label: `${formatTime(gap.startAt, rules)} – ${formatTime(gap.endAt, rules)}`,
      value: formatDuration(getGapDurationMs(gap)),
    }));
  if (shortGaps.length === 0) return lines;
  const label = t('nights.report.moreGaps', { count: shortGaps.length });
  return [...lines, { label, value: formatDuration(sum(shortGaps, getGapDurationMs)) }];
}

function describeReason({ reason, count }: ReasonCount): ReportLine {
  return { label: t(`nights.report.reasons.${reason}`), value: formatNumber(count) };
}

function ReportSection({ title, lines }: { title: string; lines: ReportLine[] }): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Stack gap="xs">
      <Text variant="label">{title}</Text>
      {lines.map(({ label, value }, index) => (
        <Stack key={index} direction="row">
          <Text color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text>{value}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

interface NightReportCardProps {
  night: NightDetail;
  report: NightReport;
  rules: LocalTimeRules;
}

export function NightReportCard({ night, report, rules }: NightReportCardProps): ReactNode {
  const missingTime =
    night.twilightKind === 'alwaysBelow' ? t('nights.report.polarNight') : MISSING_VALUE;
  const trailFrames = t('nights.report.ofTotal', {
    part: formatNumber(report.trailFrameCount),
    total: formatNumber(night.timeline?.frameOffsetsMs.length ?? 0),
  });
  return (
    <Card title={t('nights.report.title')}>
      <Figures
        items={[
          {
            label: t('nights.report.dusk'),
            value: night.duskAt ? formatTime(night.duskAt, rules) : missingTime,
          },
          {
            label: t('nights.report.dawn'),
            value: night.dawnAt ? formatTime(night.dawnAt, rules) : missingTime,
          },
          { label: t('nights.report.coverage'), value: formatPercent(night.coveragePct) },
          { label: t('nights.report.trailFrames'), value: trailFrames },
        ]}
      />
      <ReportSection title={t('nights.report.gaps')} lines={describeGaps(report.gaps, rules)} />
      <ReportSection
        title={t('nights.report.skipped')}
        lines={report.skippedFrames.map(describeReason)}
      />
      <ReportSection
        title={t('nights.report.trailExclusions')}
        lines={report.trailExclusions.map(describeReason)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
