import { zodResolver } from '@hookform/resolvers/zod';
import {
  namesToLookUp,
  readDeparture,
  resolvePoints,
  routeFormSchema,
  type Route,
  type RouteAnswers,
  type RouteTexts,
} from '@preflight/core/planning';
import { fromIso, toIso } from '@preflight/core/time';
import { fromBaseUnit, type Units } from '@preflight/core/units';
import { useEffect } from 'react';
import { useForm, useWatch, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useToast } from '@components/common/Toast';
import { loadDirectory } from '@content/directory';
import { useScreens } from '@navigators/routing';
import { lookUpWaypoints } from '@network/planning';
import { selectAircraftList } from '@store/aircraft';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { buildRoute } from '@store/planning/actions';
import { selectHomeId, selectUnits } from '@store/settings';

function textsOf(
  { points, aircraftId, tasKt, altitudeFt, departAt }: Route,
  units: Units
): RouteTexts {
  const zulu = fromIso(departAt) > Date.now() ? toIso(fromIso(departAt)) : undefined;
  return {
    departure: points[0] ?? '',
    waypoints: points.slice(1, -1).map((text) => ({ text })),
    destination: points[points.length - 1] ?? '',
    aircraftId,
    tasKt: String(tasKt),
    altitudeFt: String(Math.round(fromBaseUnit(altitudeFt, units.height))),
    date: zulu?.slice(0, 10) ?? '',
    time: zulu ? `${zulu.slice(11, 16)}Z` : '',
  };
}

/** Each point typed, with its field. Empty waypoints are skipped. */
const stopsOf = ({ departure, waypoints, destination }: RouteAnswers) =>
  [
    { field: 'departure', text: departure },
    ...waypoints.map(({ text }, index) => ({ field: `waypoints.${index}.text`, text })),
    { field: 'destination', text: destination },
  ].filter(({ text }) => text !== '') as { field: FieldPath<RouteTexts>; text: string }[];

/** The route form's state, and its submit action. */
export function useRouteForm() {
  const { t } = useTranslation(['planning', 'common']);
  const dispatch = useAppDispatch();
  const screens = useScreens();
  const toast = useToast();
  const fleet = useAppSelector(selectAircraftList);
  const units = useAppSelector(selectUnits);
  const departure = useAppSelector(selectHomeId) ?? '';
  const form = useForm({
    defaultValues: {
      departure,
      waypoints: [],
      destination: '',
      aircraftId: '',
      tasKt: '',
      altitudeFt: '',
      date: '',
      time: '',
    },
    resolver: zodResolver(routeFormSchema(units)),
  });
  const { control, setError, setValue, handleSubmit, reset } = form;

  const aircraftId = useWatch({ control, name: 'aircraftId' });
  const [first] = fleet;
  useEffect(() => {
    if (aircraftId !== '' || !first) return;
    setValue('aircraftId', first.id);
    setValue('tasKt', String(first.tasKt));
  }, [aircraftId, first, setValue]);

  // The typed number would otherwise change its meaning with the unit beside it.
  useEffect(() => setValue('altitudeFt', ''), [units.height, setValue]);

  const showFaults = () => toast(t('common:record.checkFields'));

  async function findPoints(stops: ReturnType<typeof stopsOf>) {
    const typed = stops.map(({ text }) => text);
    const names = namesToLookUp(typed);
    try {
      const found = resolvePoints(typed, await loadDirectory(), await lookUpWaypoints(names));
      if ('points' in found) return found.points;
      for (const { index, message } of found.problems) setError(stops[index]!.field, { message });
    } catch (error) {
      for (const { field, text } of stops.slice(1, -1)) {
        const message = t('form.lookupFailed', { name: text, cause: (error as Error).message });
        if (names.includes(text.toUpperCase())) setError(field, { message });
      }
    }
    return undefined;
  }

  const build = handleSubmit(async (answers) => {
    const { tasKt, altitudeFt } = answers;
    const aircraft = fleet.find(({ id }) => id === answers.aircraftId);
    const timeZone = (await loadDirectory()).find(answers.departure)?.timeZone;
    const points = await findPoints(stopsOf(answers));
    const leaving = readDeparture(answers, timeZone, Date.now());
    if (!aircraft) setError('aircraftId', { message: t('form.aircraftGone') });
    if (points && 'field' in leaving) setError(leaving.field, { message: leaving.message });
    if (!aircraft || !points || 'field' in leaving) return showFaults();

    const route = {
      id: uuid.v4(),
      points: points.map(({ id }) => id),
      aircraftId: aircraft.id,
      departAt: toIso(leaving.at),
      altitudeFt,
      tasKt,
    };
    await dispatch(
      buildRoute({
        route,
        points,
        aircraft: {
          tail: aircraft.tail,
          fuelBurnGph: aircraft.fuelBurnGph,
          fuelCapacityGal: aircraft.fuelCapacityGal,
        },
      })
    );
    screens.navigate('RouteBrief');
  }, showFaults);

  const open = (route: Route) => {
    reset(textsOf(route, units));
    return build();
  };

  return { form, build, open };
}

export type RouteForm = ReturnType<typeof useRouteForm>['form'];
