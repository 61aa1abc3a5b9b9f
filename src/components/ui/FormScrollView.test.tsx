import { fireEvent, render, screen } from '@testing-library/react-native';
import { use } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { SPACING } from '@/constants/theme';
import { FocusedFieldContext, FormScrollView } from './FormScrollView';

const FIELD_HEIGHT = 80;
const HEIGHT_ABOVE_KEYBOARD = 300;

function Field({ top }) {
  const setFocusedField = use(FocusedFieldContext);
  const view = { measureLayout: (_parent, onSuccess) => onSuccess(0, top, 358, FIELD_HEIGHT) };
  return <TextInput aria-label="Note" onFocus={() => setFocusedField(view)} />;
}

function openKeyboard({ fieldTop }) {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  render(
    <FormScrollView>
      <Field top={fieldTop} />
    </FormScrollView>,
  );
  fireEvent(screen.getByLabelText('Note'), 'focus');
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: HEIGHT_ABOVE_KEYBOARD } } });
  return scrollTo;
}

it('scrolls a covered field above the keyboard', () => {
  const scrollTo = openKeyboard({ fieldTop: 450 });

  expect(scrollTo).toHaveBeenCalledWith({
    y: 450 + FIELD_HEIGHT + SPACING.md - HEIGHT_ABOVE_KEYBOARD,
  });
});

it('does not scroll for a field that stays visible', () => {
  expect(openKeyboard({ fieldTop: 60 })).not.toHaveBeenCalled();
});
