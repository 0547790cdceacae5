import { SubscribePage } from '@components/billing/SubscribePage';
import { useParams, useScreens } from '@navigators/routing';

export const Subscribe = () => {
  const { feature, codeFirst } = useParams<'Subscribe'>() ?? {};
  const { goBack } = useScreens();
  return <SubscribePage feature={feature} codeFirst={codeFirst} onUnlocked={feature && goBack} />;
};
