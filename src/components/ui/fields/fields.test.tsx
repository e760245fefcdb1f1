import {
  cropField,
  dayField,
  moneyField,
  placeField,
  provinceField,
  textField,
} from '@duocmua/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { CropField } from './CropField';
import { DateField } from './DateField';
import { InputField } from './InputField';
import { MoneyField } from './NumberFields';
import { PlaceField, ProvinceField } from './PlaceFields';

const TITLE = textField({ min: 5, max: 10 });

function renderField(Field, schema, props = {}, start = '') {
  const onOtherRender = jest.fn();
  let form;
  function Form() {
    form = useForm({
      resolver: zodResolver(z.object({ value: schema })),
      defaultValues: { value: start, other: '' },
    });
    return (
      <>
        <Field control={form.control} name="value" label="Field" {...props} />
        <Profiler id="other" onRender={onOtherRender}>
          <InputField control={form.control} name="other" label="Other" />
        </Profiler>
      </>
    );
  }
  render(<Form />);
  const submit = async () => {
    const onValid = jest.fn();
    await act(() => form.handleSubmit(onValid)());
    return onValid.mock.lastCall?.[0].value;
  };
  return { submit, onOtherRender };
}

const type = (text, label = 'Field') =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const searchPlace = text => type(text, 'Gõ tên tỉnh mới hoặc cũ');

test('each Telex step comes back at once, unchanged, in the same input', async () => {
  const { submit } = renderField(InputField, textField({ min: 1, max: 10 }));
  const input = screen.getByLabelText('Field');
  for (const step of ['l', 'lu', 'lua', 'lúa', 'lúa ']) {
    fireEvent.changeText(input, step);
    expect(screen.getByLabelText('Field')).toBe(input);
    expect(input.props.value).toBe(step);
  }
  expect(await submit()).toBe('lúa');
});

test('typing re-renders no other field', async () => {
  const { onOtherRender } = renderField(InputField, TITLE);
  onOtherRender.mockClear();
  await type('lúa');
  expect(onOtherRender).not.toHaveBeenCalled();
});

test('decomposed text is counted as the schema counts it', async () => {
  const { submit } = renderField(InputField, TITLE, { limit: 10 });
  await type('Bệnh'.normalize('NFD'));
  expect(screen.getByText('4/10')).toBeOnTheScreen();
  expect(await submit()).toBeUndefined();
  expect(screen.getByText('Cần ít nhất 5 ký tự.')).toBeOnTheScreen();
});

test('text past the limit is kept whole', async () => {
  renderField(InputField, TITLE, { limit: 10 });
  await type('Lúa bị vàng lá');
  expect(screen.getByLabelText('Field')).toHaveDisplayValue('Lúa bị vàng lá');
  expect(screen.getByLabelText('Field')).not.toHaveProp('maxLength');
  expect(screen.getByText('14/10')).toBeOnTheScreen();
});

test('money is echoed as it will be saved', async () => {
  const { submit } = renderField(MoneyField, moneyField({ min: 1, max: 1e9 }));
  await type('95k');
  expect(screen.getByText('= 95.000 ₫')).toBeOnTheScreen();
  expect(await submit()).toBe(95000);
});

test('the calendar opens at the typed date and fills the field', async () => {
  const { submit } = renderField(DateField, dayField, {}, '31/1/2028');
  await press('button', 'Chọn trên lịch');
  await press('button', 'Tháng sau');
  await press('radio', '29/02/2028');
  expect(await submit()).toBe('2028-02-29');
});

test('crops go on and off', async () => {
  const { submit } = renderField(CropField, z.array(cropField), { multiple: true }, []);
  for (const crop of ['Lúa', 'Ớt', 'Xoài', 'Lúa']) {
    await press('checkbox', crop);
  }
  expect(await submit()).toEqual(['chili', 'mango']);
});

test("a former name typed without marks gives today's province", async () => {
  const { submit } = renderField(ProvinceField, provinceField);
  await searchPlace('soc trang');
  await press('button', 'Sóc Trăng (cũ), Cần Thơ');
  expect(await submit()).toBe('92');
});

test('a province across two regions is refused until its part is chosen', async () => {
  const { submit } = renderField(PlaceField, placeField, {}, null);
  await searchPlace('lam dong');
  await press('button', 'Lâm Đồng');
  expect(await submit()).toBeUndefined();
  await press('radio', 'Bình Thuận (cũ)');
  expect(await submit()).toEqual({ province: '68', formerProvince: 'binh-thuan' });
});
