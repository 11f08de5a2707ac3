import { printAsync } from 'expo-print';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4_SIZE_IN_POINTS });
  } catch (error) {
    // iOS rejects when the user closes the print sheet.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
