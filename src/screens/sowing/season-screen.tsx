import { goBack } from '@/ui/screen';
import { SeasonForm } from './season-form';

export const SeasonScreen = () => <SeasonForm onSaved={goBack} />;
