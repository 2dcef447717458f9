import { useSendReport } from '../../hooks/useSendReport.js';
import { requireRecipients } from '../../utils/input/recipients.js';
import { reportSubject, reportText } from '../../utils/present/reportText.js';
import { EmailField } from '../fields.js';
import { Banner, Problem } from '../ui/Banner.js';
import { Button, ButtonRow } from '../ui/Button.js';
import { Card, Divider } from '../ui/Card.js';
import { Disc } from '../ui/Disc.js';
import { Header } from '../ui/Header.js';
import { Column, Row } from '../ui/layout.js';
import { Screen } from '../ui/Screen.js';
import { Scroller } from '../ui/Scroller.js';
import { Text } from '../ui/Text.js';
import { CopySummaryButton } from './CopySummaryButton.js';

export function ReportScreen({ report }) {
  const { control, canMail, isBuilding, problem, email, share } = useSendReport(report);
  const main = canMail ? { label: 'Open email', onPress: email } : { label: 'Share PDF', onPress: share };

  const footer = (
    <>
      <Problem text={problem} />
      <Button
        kind="primary"
        busy={isBuilding}
        label={isBuilding ? 'Building the PDF…' : main.label}
        onPress={main.onPress}
      />
      <ButtonRow>
        {canMail && <Button label="Share PDF" onPress={share} />}
        <CopySummaryButton report={report} />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={<Header title="Email report" subtitle={report.siteName} />} footer={footer}>
      <Scroller gap="lg">
        {canMail ? (
          <EmailField
            control={control}
            name="recipients"
            label="Send to"
            parse={requireRecipients}
            hint="Separate several with commas. Nothing leaves the phone until you send it from your mail app."
            onSubmitEditing={email}
          />
        ) : (
          <Banner
            title="No mail account on this phone"
            text="Share the PDF through another app, or copy the summary."
          />
        )}
        <Card>
          <Row gap="md">
            <Disc icon="file" tone="brand" size={40} />
            <Column fill>
              <Text variant="label">{report.fileName}</Text>
              <Text variant="caption" color="muted">
                Page one is for the merchant, the rest for the internet provider.
              </Text>
            </Column>
          </Row>
        </Card>
        <Card>
          <Text variant="label">{reportSubject(report)}</Text>
          <Divider />
          <Text variant="small" selectable>
            {reportText(report)}
          </Text>
        </Card>
      </Scroller>
    </Screen>
  );
}
