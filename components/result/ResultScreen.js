import { router } from 'expo-router';
import { useUnsavedRun } from '../../hooks/useResults.js';
import { useToday } from '../../hooks/useToday.js';
import { dotted, networkAndLength } from '../../utils/present/runLabels.js';
import { startLabel } from '../../utils/present/times.js';
import { CopySummaryButton } from '../report/CopySummaryButton.js';
import { Banner, Problem } from '../ui/Banner.js';
import { Button, ButtonRow } from '../ui/Button.js';
import { goHome, Header } from '../ui/Header.js';
import { Screen } from '../ui/Screen.js';
import { Scroller } from '../ui/Scroller.js';
import { AdviceCard } from './AdviceCard.js';
import { ChartsCard } from './ChartsCard.js';
import { ChecksCard } from './ChecksCard.js';
import { MetricCards } from './MetricCards.js';
import { VerdictCard } from './VerdictCard.js';

export function ResultScreen({ report }) {
  const { run } = report;
  const today = useToday();
  const isUnsaved = Boolean(useUnsavedRun(run.id));

  const header = (
    <Header
      title={report.siteName}
      subtitle={dotted(startLabel(run, today), networkAndLength(run))}
      action={<Button kind="link" label="Done" onPress={goHome} />}
    />
  );
  const footer = (
    <>
      <Button kind="primary" label="Email report" onPress={() => router.navigate(`/runs/${run.id}/report`)} />
      <ButtonRow>
        <Button label="Event log" onPress={() => router.navigate(`/runs/${run.id}/events`)} />
        <CopySummaryButton report={report} />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Scroller>
        {isUnsaved && (
          <Problem text="This result is not saved yet. Free some space on the phone and keep the app open: it keeps trying." />
        )}
        <VerdictCard outcome={report.outcome} reason={report.reason} />
        <Banner tone="muted" text={report.caveat} />
        {report.advice.length > 0 && <AdviceCard advice={report.advice} run={run} />}
        <ChecksCard checks={report.checks} strip={report.strip} />
        <MetricCards metrics={report.metrics} />
        <ChartsCard charts={report.charts} run={run} units={report.units} />
      </Scroller>
    </Screen>
  );
}
