import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

/** The document dialogs reject when the user cancels. Returns null for that, and rethrows the rest. */
export const ignoreCancellation = (error: unknown): null => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
};
