import { renderHook } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { usePrint } from './print';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const print = () => renderHook(() => usePrint('<h1>Tāne Parata</h1>')).result.current();

test('the system prints a whole UTF-8 document on A4', async () => {
  jest.mocked(printAsync).mockResolvedValue();
  await print();
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      html: expect.stringMatching(/^<!doctype html>.*charset="utf-8".*<h1>Tāne Parata<\/h1>/),
      width: 595,
      height: 842,
    }),
  );
});

test('closing the print sheet is not a failure, but a failed job is', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(print()).resolves.toBeUndefined();
  jest.mocked(printAsync).mockRejectedValue(new Error('No printer'));
  await expect(print()).rejects.toThrow('No printer');
});
