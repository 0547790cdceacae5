import type { WidgetReport } from './widgetReport';

/** A browser has no widget, so the preview keeps the report where it can be inspected. */
export function showOnWidget(report: WidgetReport | undefined): void {
  sessionStorage.setItem('widget', report ? JSON.stringify(report) : '');
}
