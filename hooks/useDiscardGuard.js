import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useServices } from '../context/services.js';

/** Asks before the user leaves a screen with typed text. Returns the same question, for a Cancel button. */
export function useDiscardGuard(hasTypedText) {
  const { confirm } = useServices();
  const navigation = useNavigation();
  const mayDiscard = async () =>
    !hasTypedText ||
    confirm({
      title: 'Discard what you typed?',
      message: 'It has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });

  usePreventRemove(hasTypedText, async ({ data }) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });
  return mayDiscard;
}
