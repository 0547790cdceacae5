import AudioLines from 'lucide-react-native/icons/audio-lines';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Tablet from 'lucide-react-native/icons/tablet';

export const PRO_FEATURE_ICONS = {
  route: Route,
  aiBrief: AudioLines,
  alerts: BellRing,
  kneeboard: Tablet,
  whatIf: Scale,
  pdf: FileText,
  sync: CloudUpload,
};

export type ProFeature = keyof typeof PRO_FEATURE_ICONS;

export const PRO_FEATURES = Object.keys(PRO_FEATURE_ICONS) as ProFeature[];
