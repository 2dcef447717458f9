import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useServices } from '../context/services.js';
import { parseNote, parseSiteName } from '../utils/input/siteText.js';
import { Refusal } from '../utils/refusal.js';
import { counted } from '../utils/rules/words/phrases.js';
import { STORAGE_ADVICE, useAction } from './useAction.js';
import { useDeletion } from './useDeletion.js';
import { useDiscardGuard } from './useDiscardGuard.js';

export function useSiteDeletions(site) {
  const { results } = useServices();
  return {
    deleteRun: useDeletion(
      { title: 'Delete this test?', what: 'Its result and event log', confirmLabel: 'Delete test' },
      results.deleteRun,
    ),
    deleteSite: useDeletion(
      {
        title: 'Delete this site?',
        what: `“${site.name}” and its ${counted(site.runs.length, 'test')}`,
        confirmLabel: 'Delete site',
      },
      async () => {
        await results.deleteSite(site.id);
        router.dismissTo('/');
      },
    ),
  };
}

export function useSiteForm(site, onDone) {
  const { results } = useServices();
  const form = useForm({ defaultValues: { name: site.name, note: site.note ?? '' } });
  useDiscardGuard(form.formState.isDirty, onDone);

  const save = useAction(async ({ name, note }) => {
    try {
      await results.updateSite({ id: site.id, name: parseSiteName(name).value, note: parseNote(note).value });
      onDone();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      form.setError('name', { message: error.message });
    }
  }, `The changes were not saved. ${STORAGE_ADVICE}`);

  return {
    control: form.control,
    problem: save.problem,
    save: form.handleSubmit(save.run),
  };
}
