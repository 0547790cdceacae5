import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ProGate } from '@components/billing/ProGate';
import { Board, type PageName } from '@components/kneeboard/Board';
import { ThemeHost } from '@components/shell/ThemeHost';
import { useScreens } from '@navigators/routing';

export const Kneeboard = () => {
  const screens = useScreens();
  // The board covers the whole window, so it is hidden while another screen is open.
  const focused = useIsFocused();
  const [page, setPage] = useState<PageName>('briefing');
  return (
    <ProGate feature="kneeboard">
      <ThemeHost alwaysDark>
        {focused && <Board page={page} onPage={setPage} onClose={() => screens.goBack()} />}
      </ThemeHost>
    </ProGate>
  );
};
