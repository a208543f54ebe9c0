import { StackActions, useNavigation } from '@react-navigation/native';

import { renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Button } from '../buttons/Button';
import { DiscardSheet } from './DiscardSheet';

function FormScreen({ route }: { route: { params: { isDirty: boolean } } }) {
  const navigation = useNavigation();
  const guard = useDiscardGuard(route.params.isDirty);

  function leaveFromScreenAbove() {
    navigation.dispatch(StackActions.push('Previous'));
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={guard.allowLeave} />
      <Button label="Leave from above" onPress={leaveFromScreenAbove} />
      <DiscardSheet guard={guard} />
    </>
  );
}

test.each([
  ['leaves an unchanged form without asking', false, ['Back'], 'Previous'],
  ['stays on a changed form after "Keep editing"', true, ['Back', 'Keep editing'], 'Subject'],
  ['leaves a changed form after "Discard"', true, ['Back', 'Discard'], 'Previous'],
  ['leaves a saved form without asking', true, ['Save', 'Back'], 'Previous'],
  ['returns to a changed form that a screen above it closes', true, ['Leave from above', 'Keep editing'], 'Subject'],
])('%s', async (_name, isDirty, buttonNames, expectedRouteName) => {
  const { getCurrentRoute } = await renderScreen(FormScreen, { params: { isDirty } });

  for (const name of buttonNames) await pressButton(name);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});
