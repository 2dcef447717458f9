import { Alert } from 'react-native';

/** Asks before something is lost. Resolves to whether the user agreed. */
export const confirm = ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) =>
  new Promise((resolve) => {
    const decline = () => resolve(false);
    const buttons = [
      { text: cancelLabel, style: 'cancel', onPress: decline },
      { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: decline });
  });
