import { useTranslation } from 'react-i18next';
import { TransportCalculator } from '../components/transport/TransportCalculator';
import { TransportScreenFrame } from '../components/transport/TransportScreenFrame';
import type { RootScreenProps } from '../navigation/types';

export function TransportCalculatorScreen({ route }: RootScreenProps<'TransportCalculator'>) {
  const { t } = useTranslation();
  return (
    <TransportScreenFrame
      title={t('transport.calculator.title')}
      vehicleId={route.params.vehicleId}
      renderContent={vehicle => <TransportCalculator vehicle={vehicle} />}
    />
  );
}
