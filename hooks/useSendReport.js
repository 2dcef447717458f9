import { useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../context/services.js';
import { parseRecipients, recipientList } from '../utils/input/recipients.js';
import { reportSubject, reportText } from '../utils/present/reportText.js';
import { printReport } from '../utils/printReport.js';
import { useAction } from './useAction.js';
import { useDiscardGuard } from './useDiscardGuard.js';
import { useSettings } from './useSettings.js';

/** The recipient form, and the two ways of sending the PDF. */
export function useSendReport(report) {
  const services = useServices();
  const { outbox, settings } = services;
  const { lastEmail, defaultEmail } = useSettings();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { recipients: lastEmail ?? defaultEmail ?? '' } });
  const { data: canMail = true } = useQuery({ queryKey: ['canMail'], queryFn: () => outbox.canMail() });
  const [isBuilding, setBuilding] = useState(false);
  const subject = reportSubject(report);
  useDiscardGuard(form.formState.isDirty);

  const remember = useAction(settings.update, 'The address could not be remembered for next time.');

  // One action for both ways, since a second sheet cannot open over the first.
  const send = useAction(async (handOver) => {
    setBuilding(true);
    const pdfUri = await printReport(report, services).finally(() => setBuilding(false));
    if (navigation.isFocused()) await handOver(pdfUri);
  }, 'That app would not open. Try the other way of sending, or copy the summary.');

  const email = ({ recipients: typed }) =>
    send.run((pdfUri) => {
      const { value: recipients } = parseRecipients(typed);
      remember.run({ lastEmail: recipients });
      form.reset({ recipients });
      return outbox.compose({
        recipients: recipientList(recipients),
        subject,
        body: reportText(report),
        pdfUri,
      });
    });

  return {
    control: form.control,
    canMail,
    isBuilding,
    problem: send.problem ?? remember.problem,
    email: form.handleSubmit(email),
    share: () => send.run((pdfUri) => outbox.share({ pdfUri, subject })),
  };
}
