import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/kit';
import { PriceMap } from './PriceMap';

// The map's state lies below the page, so that a pan does not draw the header again.
export function MapScreen({ route }) {
  const { t } = useTranslation('map');
  const [age, setAge] = useState(null);
  return (
    <Page offlineBanner={age ? t('notes.offline', { age }) : true}>
      {({ top, bottom }) => (
        <PriceMap asked={route.params?.focus} top={top} bottom={bottom} onStaleAge={setAge} />
      )}
    </Page>
  );
}
