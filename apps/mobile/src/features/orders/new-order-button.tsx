import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Button } from '../../ui/button';

export function NewOrderButton(): ReactNode {
  return <Button label="Nouvelle course" icon={Plus} onPress={() => navigate('OrderEditor')} />;
}
