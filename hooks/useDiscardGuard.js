import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useServices } from '../context/services.js';

const QUESTION = {
  title: 'Discard what you typed?',
  message: 'It has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Asks before going back loses typed text. With `closeForm`, going back calls that and stays on the screen. */
export function useDiscardGuard(hasTypedText, closeForm) {
  const { confirm } = useServices();
  const navigation = useNavigation();

  usePreventRemove(hasTypedText || Boolean(closeForm), async ({ data }) => {
    if (hasTypedText && !(await confirm(QUESTION))) return;
    if (closeForm) closeForm();
    else navigation.dispatch(data.action);
  });
}
