import { APP_NAME } from '@vtc/core/app-name';
import { FREE_INVOICES_PER_MONTH } from '@vtc/core/premium/free-tier';
import { DAYS_TO_ENTER_A_CODE, MOST_REFERRAL_MONTHS } from '@vtc/core/referrals/referral';

export interface LegalText {
  title: string;
  /** Each paragraph under its heading. */
  sections: Record<string, string>;
}

const PUBLISHER = `Le nom, l’adresse et le contact de l’éditeur figurent sur la fiche de ${APP_NAME} dans l’App Store et sur Google Play.`;

export const TERMS_OF_USE: LegalText = {
  title: 'Conditions d’utilisation',
  sections: {
    'Le service': `${APP_NAME} permet aux exploitants de VTC d’établir leurs bons de commande, justificatifs, factures et avoirs. Il est réservé à un usage professionnel. ${PUBLISHER}`,
    'Vos documents':
      'Vous restez responsable de ce que vous saisissez, des documents que vous émettez et de vos déclarations. Une facture émise ne se modifie pas et ne se supprime pas : elle se corrige par un avoir.',
    'Mandat de facturation':
      'Vous donnez mandat à l’éditeur d’émettre, en votre nom et pour votre compte, les factures et les avoirs que vous validez dans l’application (article 289 du Code général des impôts). Vous en recevez aussitôt le double, et restez seul tenu de vos obligations de facturation et de TVA. Ce mandat prend fin avec votre compte.',
    'Offre gratuite': `Elle comprend ${FREE_INVOICES_PER_MONTH} factures par mois civil, factures d’acompte comprises. Les courses, les clients, les justificatifs et les avoirs ne sont pas limités.`,
    'Abonnement Premium':
      'Il se souscrit sur l’App Store ou Google Play, au prix affiché avant l’achat, et sert un seul compte. Il se renouvelle chaque mois, sauf résiliation dans la boutique au moins 24 heures avant l’échéance. Il reste alors actif jusqu’à la fin du mois payé. Un remboursement se demande à la boutique, et met fin à Premium. Sans Premium, vous gardez l’accès à tous vos documents.',
    Parrainage: `Un nouveau chauffeur peut saisir un seul code, dans les ${DAYS_TO_ENTER_A_CODE} jours qui suivent son inscription et avant de s’abonner. À la fin de son premier mois payé et non remboursé, son parrain gagne un mois de Premium, dans la limite de ${MOST_REFERRAL_MONTHS} mois. Ces mois commencent quand l’abonnement du parrain prend fin, et ne s’échangent pas contre de l’argent.`,
    'Fin du contrat':
      'Vous pouvez à tout moment télécharger vos données, puis supprimer votre compte dans les réglages. Supprimer le compte ne résilie pas l’abonnement : résiliez-le d’abord dans la boutique.',
    'Droit applicable': 'Ces conditions sont soumises au droit français.',
  },
};

export const PRIVACY_NOTICE: LegalText = {
  title: 'Politique de confidentialité',
  sections: {
    'Qui traite vos données': `L’éditeur est responsable des données de votre compte. Il traite celles de vos clients pour votre compte, en tant que sous-traitant. ${PUBLISHER}`,
    'Lesquelles, et pourquoi':
      'Votre adresse e-mail, votre profil, vos clients, courses, documents et encaissements, l’état de votre abonnement et l’identifiant de notification de votre téléphone servent à fournir le service, en exécution du contrat. Votre moyen de paiement n’est connu que d’Apple ou de Google.',
    'Ni publicité, ni pistage': `${APP_NAME} n’affiche aucune publicité, ne contient aucun traceur publicitaire et ne vend aucune donnée. Vos données sont hébergées dans l’Union européenne et chiffrées pendant leur transport.`,
    'Qui en reçoit':
      'L’annuaire des entreprises, le service européen VIES et la Géoplateforme de l’IGN reçoivent les numéros, noms et adresses que vous recherchez. Apple et Google, qui peuvent traiter des données hors de l’Union, gèrent l’abonnement et acheminent les notifications. Un prestataire achemine les e-mails. Un partenaire reçoit les courses que vous lui confiez, et la plateforme agréée que vous connectez reçoit vos factures et vos encaissements.',
    'Combien de temps':
      'Vos données sont gardées tant que votre compte existe. À sa suppression, les factures, les avoirs et les encaissements restent archivés dix ans après la fin de leur année, comme l’impose l’article L123-22 du Code de commerce. Tout le reste est effacé.',
    'Vos droits':
      'Vous pouvez corriger vos données, en télécharger une copie et supprimer votre compte dans l’application. Pour vous opposer à un traitement ou le limiter, écrivez à l’éditeur. Vous pouvez aussi saisir la CNIL (cnil.fr).',
  },
};
