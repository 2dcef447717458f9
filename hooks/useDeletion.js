import { useServices } from '../context/services.js';
import { STORAGE_ADVICE, useAction } from './useAction.js';

/** Deletes after a question. The last PDF goes too, since it may be a copy of what was deleted. */
export function useDeletion({ title, what, confirmLabel }, remove) {
  const { confirm, outbox } = useServices();
  return useAction(async (id) => {
    if (!(await confirm({ title, message: `${what} will be deleted for good.`, confirmLabel }))) return;
    await outbox.clear();
    await remove(id);
  }, `That could not be deleted. ${STORAGE_ADVICE}`);
}
