import type { Benefit } from '@preflight/core/api';
import { planOfProduct, PRODUCT_IDS } from '@preflight/core/offers';
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'react-native-iap';
import type { Plan } from '@network/billing/service';

/** A plan, and what the store needs in order to sell it on exactly those terms. */
export interface Listing {
  plan: Plan;
  sku: string;
  offerToken?: string;
}

type Terms = Omit<Plan, 'id'> & Pick<Listing, 'offerToken'>;

const PERIODS: Record<string, Benefit> = {
  D: { unit: 'days', count: 1 },
  W: { unit: 'days', count: 7 },
  M: { unit: 'months', count: 1 },
  Y: { unit: 'years', count: 1 },
};

function lengthOf(unit: string, count: number): Benefit | undefined {
  const period = PERIODS[unit.charAt(0).toUpperCase()];
  return period && { unit: period.unit, count: period.count * count };
}

/** Apple lists the trial for everyone; a separate call says whether this buyer gets it. */
async function appleTerms(product: ProductSubscriptionIOS): Promise<Terms> {
  const { subscriptionOffers, subscriptionGroupIdIOS: group, displayPrice: price } = product;
  const amount = product.price ?? undefined;
  const offer = subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial'
  );
  if (!offer?.period || !group || !(await isEligibleForIntroOfferIOS(group)))
    return { price, amount };
  return {
    price,
    amount,
    trial: lengthOf(offer.period.unit, offer.period.value * (offer.periodCount ?? 1)),
  };
}

/** Play lists only the offers that this buyer may take. Each ends with its recurring price. */
function playTerms({ subscriptionOffers }: ProductSubscriptionAndroid): Terms | undefined {
  const phasesOf = (offer: SubscriptionOffer) => offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
  const isTrial = (offer: SubscriptionOffer) =>
    phasesOf(offer).length === 2 && Number(phasesOf(offer)[0]?.priceAmountMicros) === 0;
  const offer =
    subscriptionOffers.find(isTrial) ?? subscriptionOffers.find((it) => phasesOf(it).length === 1);
  if (!offer) return undefined;
  const [first, second] = phasesOf(offer);
  const [, count, unit] = (second && /^P(\d+)([DWMY])$/.exec(first?.billingPeriod ?? '')) || [];
  return {
    price: (second ?? first)?.formattedPrice,
    amount: Number((second ?? first)?.priceAmountMicros) / 1e6,
    trial: unit ? lengthOf(unit, Number(count) * (first?.billingCycleCount || 1)) : undefined,
    offerToken: offer.offerTokenAndroid ?? undefined,
  };
}

export async function fetchListings(): Promise<Listing[]> {
  const skus = [PRODUCT_IDS.annual, PRODUCT_IDS.monthly];
  const products = ((await fetchProducts({ skus, type: 'subs' })) ?? []) as ProductSubscription[];
  const listings: Listing[] = [];
  for (const sku of skus) {
    const [id, product] = [planOfProduct(sku), products.find((it) => it.id === sku)];
    if (!id || !product) continue;
    const terms = product.platform === 'ios' ? await appleTerms(product) : playTerms(product);
    if (!terms) continue;
    const { offerToken, ...shown } = terms;
    listings.push({ plan: { id, ...shown }, sku, offerToken });
  }
  return listings;
}
