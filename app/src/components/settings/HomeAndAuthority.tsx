import { AUTHORITIES, AUTHORITY_NAMES } from '@preflight/core/authorities';
import { useTranslation } from 'react-i18next';
import { AirportPicker } from '@components/airports/AirportPicker';
import { Labelled } from '@components/common/Labelled';
import { Pills } from '@components/common/Pills';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectAuthority, selectHomeId, settingsChanged } from '@store/settings';

/** The pilot's authority and home airport, at setup and in Settings. */
export const HomeAndAuthority = ({ homeError }: { homeError?: string }) => {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  return (
    <>
      <Labelled label={t('authority')} hint={t('authorityHint')}>
        <Pills
          label={t('authority')}
          choices={AUTHORITIES}
          nameOf={(authority) => AUTHORITY_NAMES[authority]}
          value={useAppSelector(selectAuthority)}
          onChange={(authority) => dispatch(settingsChanged({ authority }))}
        />
      </Labelled>
      <AirportPicker
        label={t('home')}
        airportId={useAppSelector(selectHomeId)}
        error={homeError}
        onChange={({ id }) => dispatch(settingsChanged({ homeIcao: id }))}
      />
    </>
  );
};
