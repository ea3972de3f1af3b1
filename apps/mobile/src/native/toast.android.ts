import Toast from 'react-native-simple-toast';

export const showToast = (message: string) => Toast.show(message, Toast.LONG);

export const useToastMessage = (): string | null => null;
