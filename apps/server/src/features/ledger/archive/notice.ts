/** To raise whenever a file, a column or the way to check them changes. */
export const ARCHIVE_FORMAT = 1;

export const ARCHIVE_NOTICE = `ARCHIVE ANNUELLE DU REGISTRE, FORMAT ${ARCHIVE_FORMAT}

Cette archive contient les factures, les avoirs et les paiements enregistrés
pendant une année civile, dans l’ordre de leur enregistrement. Un paiement saisi
en janvier pour décembre figure donc dans l’archive de l’année de sa saisie.
Une écriture n’est jamais modifiée : une écriture opposée la corrige.
Conservez cette archive dix ans, ailleurs que sur votre téléphone.

LES FICHIERS (UTF-8 ; CSV à points-virgules, montants en euros)

manifeste.json          L’entreprise, l’année, la date de l’archive et les
                        empreintes de début et de fin. Tant que l’année n’est
                        pas terminée, l’archive est provisoire.
registre.csv            Une ligne par écriture, avec son empreinte.
totaux.csv              Les paiements de l’archive, par mois et par taux de TVA.
donnees-scellees.jsonl  Le contenu complet de chaque écriture, une par ligne,
                        dans l’ordre de registre.csv. Montants en centimes.
empreintes.sha256       L’empreinte SHA-256 de chacun des autres fichiers.

VÉRIFIER L’ARCHIVE

1. Vérifiez les fichiers : sha256sum -c empreintes.sha256
2. Calculez le SHA-256 de chaque ligne de donnees-scellees.jsonl, sans son saut
   de ligne, en hexadécimal minuscule.
3. Écrivez ce résultat à la suite de l’empreinte de l’écriture précédente, puis
   calculez le SHA-256 de ce texte. Vous devez retrouver la colonne « Empreinte »
   de registre.csv. Pour la première ligne, partez de l’empreinte de début du
   manifeste : c’est l’empreinte de fin de la dernière archive non vide, ou un
   texte vide au début du registre.

Ce format est propre à l’application. Cette archive n’est ni un certificat ni
une attestation de conformité.
`;
