import NativeHomeWidget from './specs/NativeHomeWidget';
import type { WidgetReport } from './widgetReport';

export function showOnWidget(report: WidgetReport | undefined): void {
  NativeHomeWidget.show(report ? JSON.stringify(report) : '');
}
