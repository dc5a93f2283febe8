import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { tileStore } from '../map/use-tiles';
import { useSnackbar } from '../snackbar';
import { useStoreOpener } from '../storage/use-store';
import { useTraveller } from './traveller';

export function useAccountDeletion(userId: string) {
  const { t } = useTranslation();
  const { deleteAccount, store } = useTraveller();
  const { resetAll } = useStoreOpener();
  const queryClient = useQueryClient();
  const showSnack = useSnackbar();

  async function wipeDevice() {
    void queryClient.resetQueries();
    // Map tiles show where someone has been, too.
    const wipes = [store.dropAll, resetAll, async () => tileStore().clear()];
    await Promise.allSettled(wipes.map((wipe) => wipe()));
    await AsyncStorage.clear();
  }

  return useMutation({
    async mutationFn({ wipe }: { wipe: boolean }) {
      await deleteAccount(userId);
      if (wipe) await wipeDevice();
      showSnack({ text: t(wipe ? 'account.deletion.doneAndWiped' : 'account.deletion.done') });
    },
  });
}
