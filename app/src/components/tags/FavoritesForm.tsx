import { useState } from 'react';
import { useRequiredAccount, useScope } from '../../context/runtime';
import { useAccountUpdate } from '../../hooks/useAccountUpdate';
import { useAction } from '../../hooks/useAction';
import { ScrollScreen, type ScreenFrameProps } from '../Screen';
import { Button, Text } from '../ui';
import { TagPicker } from './TagPicker';

interface FavoritesFormProps extends Pick<ScreenFrameProps, 'title' | 'actions' | 'onBack'> {
  saveLabel: string;
  onSaved: () => void;
}

export function FavoritesForm({ saveLabel, onSaved, ...screenProps }: FavoritesFormProps) {
  const { api } = useScope();
  const account = useRequiredAccount();
  const applyAccount = useAccountUpdate();
  const [selection, setSelection] = useState({
    genres: account.favoriteGenres,
    tropes: account.favoriteTropes,
  });
  const save = useAction(async () => {
    applyAccount(
      await api.accounts.updateAccount({
        favoriteGenres: selection.genres,
        favoriteTropes: selection.tropes,
      }),
    );
    onSaved();
  });

  return (
    <ScrollScreen
      {...screenProps}
      footer={<Button label={saveLabel} fill busy={save.isPending} onPress={save.run} />}
    >
      <Text color="quiet">
        Elegí tus géneros y tropos favoritos. Solo sirven para dejarte listos los filtros de
        Descubrir.
      </Text>
      <TagPicker value={selection} onChange={setSelection} />
    </ScrollScreen>
  );
}
