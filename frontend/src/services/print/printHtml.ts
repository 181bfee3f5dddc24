import { printAsync } from 'expo-print';

/** In points. */
const A4_SIZE = { width: 595, height: 842 };

/** iOS rejects with this code when the user closes the dialog without printing. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4_SIZE });
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLATION_CODE) throw error;
  }
}
