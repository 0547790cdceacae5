import { zodResolver } from '@hookform/resolvers/zod';
import {
  namesToLookUp,
  planFromAnswers,
  routeFormSchema,
  typedPoints,
  type Route,
  type RouteAnswers,
  type RouteTexts,
} from '@preflight/core/planning';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useToast } from '@components/common/Toast';
import { loadDirectory } from '@content/directory';
import { useScreens } from '@navigators/routing';
import { lookUpWaypoints } from '@network/planning';
import { selectAircraftList } from '@store/aircraft';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectShownRoute } from '@store/planning';
import { buildRoute } from '@store/planning/actions';
import { openSavedRoute } from '@store/planning/savedRoute';
import { selectHomeId, selectUnits } from '@store/settings';
import { altitudeText, EMPTY_FORM, textsOf, withFuelIn } from './routeTexts';
import { usePutOnKneeboard } from './usePutOnKneeboard';

/** The route form's state, and its submit action. */
export function useRouteForm() {
  const { t } = useTranslation(['planning', 'common']);
  const dispatch = useAppDispatch();
  const screens = useScreens();
  const toast = useToast();
  const putOnKneeboard = usePutOnKneeboard();
  const fleet = useAppSelector(selectAircraftList);
  const units = useAppSelector(selectUnits);
  const departure = useAppSelector(selectHomeId) ?? '';
  const tanksGal = fleet.map(({ fuelCapacityGal }) => fuelCapacityGal);
  const form = useForm({
    defaultValues: { ...EMPTY_FORM, departure },
    resolver: zodResolver(routeFormSchema(units, tanksGal)),
  });
  const { control, setError, setValue, getValues, handleSubmit, reset } = form;

  const aircraftId = useWatch({ control, name: 'aircraftId' });
  const [first] = fleet;
  useEffect(() => {
    if (aircraftId === '' && first) setValue('aircraftId', first.id);
  }, [aircraftId, first, setValue]);

  // The typed number would otherwise change its meaning with the unit beside it.
  useEffect(() => setValue('altitudeFt', ''), [units.height, setValue]);

  const fuelUnit = useRef(units.fuel);
  useEffect(() => {
    if (fuelUnit.current !== units.fuel)
      reset(withFuelIn(getValues(), fuelUnit.current, units.fuel));
    fuelUnit.current = units.fuel;
  }, [units.fuel, getValues, reset]);

  // An altitude chosen in the table goes back into the form that the briefing came from.
  const isBriefed = useRef(false);
  const chosenFt = useAppSelector((state) => selectShownRoute(state, 'last')?.route.altitudeFt);
  const onAltitude = useEffectEvent((altitudeFt: number) => {
    if (isBriefed.current) setValue('altitudeFt', altitudeText(altitudeFt, units.height));
  });
  useEffect(() => void (chosenFt && onAltitude(chosenFt)), [chosenFt]);

  const showFaults = () => toast(t('common:record.checkFields'));
  const refuse = (problems: { field: string; message: string }[]) => {
    for (const { field, message } of problems)
      setError(field as FieldPath<RouteTexts>, { message });
    showFaults();
  };
  const showBriefing = () => {
    isBriefed.current = true;
    screens.navigate('RouteBrief');
  };

  async function lookUp(answers: RouteAnswers) {
    const typed = typedPoints(answers);
    const names = namesToLookUp(typed.map(({ text }) => text));
    return lookUpWaypoints(names).catch(({ message: cause }: Error) =>
      refuse(
        typed
          .slice(1, -1)
          .filter(({ text }) => names.includes(text.toUpperCase()))
          .map(({ field, text: name }) => ({
            field,
            message: t('form.lookupFailed', { name, cause }),
          }))
      )
    );
  }

  const build = handleSubmit(async (answers) => {
    const aircraft = fleet.find(({ id }) => id === answers.aircraftId);
    if (!aircraft) return refuse([{ field: 'aircraftId', message: t('form.aircraftGone') }]);
    const [directory, lookedUp] = await Promise.all([loadDirectory(), lookUp(answers)]);
    if (!lookedUp) return;
    const known = { id: uuid.v4(), aircraft, directory, lookedUp, units, now: Date.now() };
    const read = planFromAnswers(answers, known);
    if ('problems' in read) return refuse(read.problems);
    const wasRead = await dispatch(buildRoute(read.plan));
    showBriefing();
    if (wasRead) void putOnKneeboard();
  }, showFaults);

  const [opening, setOpening] = useState(false);
  const open = async (route: Route) => {
    reset(textsOf(route, units));
    setOpening(true);
    const opened = await dispatch(openSavedRoute(route)).finally(() => setOpening(false));
    // The form says what is wrong with a route that cannot be briefed.
    return opened ? showBriefing() : build();
  };

  return { form, build, open, opening };
}

export type RouteForm = ReturnType<typeof useRouteForm>['form'];
