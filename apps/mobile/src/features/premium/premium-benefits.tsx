import { FREE_INVOICES_PER_MONTH } from '@vtc/core/premium/free-tier';
import { MOST_REFERRAL_MONTHS } from '@vtc/core/referrals/referral';
import FileText from 'lucide-react-native/icons/file-text';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Gift from 'lucide-react-native/icons/gift';
import Handshake from 'lucide-react-native/icons/handshake';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';

export function PremiumBenefits(): ReactNode {
  return (
    <Rows>
      <Row
        icon={FileText}
        title="Factures illimitées"
        detail={`Au lieu de ${FREE_INVOICES_PER_MONTH} par mois`}
      />
      <Row icon={Handshake} title="Courses confiées à un partenaire" />
      <Row icon={Navigation} title="Itinéraire en un geste" detail="Waze, Google Maps ou Plans" />
      <Row icon={FolderDown} title="Export pour votre comptable" />
      <Row icon={Gift} title="Parrainage" detail={`Jusqu’à ${MOST_REFERRAL_MONTHS} mois offerts`} />
    </Rows>
  );
}
