import { formatCount, STAR_VALUES, type Rating } from '@solapa/contract';
import { useState } from 'react';
import { ChoiceCarousel } from '../../components/Carousel';
import { PagedList } from '../../components/PagedList';
import { ReaderCard } from '../../components/ReaderRow';
import { Screen, Toolbar } from '../../components/Screen';
import { Notice, Stars, StateMessage } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';

const PRIVACY_NOTE =
  'Las calificaciones de bibliotecas privadas cuentan en el promedio, pero no aparecen acá.';
const STAR_OPTIONS = [...STAR_VALUES, undefined].reverse();

const getRatingKey = (rating: Rating) => rating.userId;

export function BookRatingsScreen({ route }: ScreenProps<'BookRatings'>) {
  const { bookId } = route.params;
  const { api } = useScope();
  const [selectedStars, setSelectedStars] = useState<number>();
  return (
    <Screen title="Calificaciones">
      <Toolbar>
        <ChoiceCarousel
          options={STAR_OPTIONS}
          getLabel={stars => (stars ? formatCount(stars, 'estrella') : 'Todas')}
          value={selectedStars}
          onChange={setSelectedStars}
        />
      </Toolbar>
      <PagedList
        query={usePagedQuery(queryKeys.bookRatings(bookId, selectedStars), cursor =>
          api.catalogue.listRatings(bookId, selectedStars, cursor),
        )}
        getKey={getRatingKey}
        skeleton="readerRow"
        renderItem={({ user, stars }) => (
          <ReaderCard reader={user}>
            <Stars value={stars} size={16} />
          </ReaderCard>
        )}
        footer={<Notice message={PRIVACY_NOTE} />}
        empty={<StateMessage icon="star" title="Nadie por acá" message={PRIVACY_NOTE} />}
      />
    </Screen>
  );
}
