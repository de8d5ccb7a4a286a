/** What a driver starts from, and may rewrite. A short numbered line is printed as a heading. */
export const DEFAULT_CARRIAGE_TERMS = `1. Réservation
Toute course fait l’objet d’une réservation préalable, qui vaut acceptation des présentes conditions. Le client vérifie la date, l’heure, les adresses et le nombre de passagers, et signale tout changement dès qu’il en a connaissance.

2. Prix
Le prix est convenu lors de la réservation. L’attente, les arrêts et les détours demandés par le client, ainsi que les péages et le stationnement, peuvent s’y ajouter au tarif qui lui a été annoncé.

3. Paiement
Le prix est payable à la fin de la course ou, au plus tard, à l’échéance portée sur la facture, qui ne dépasse pas 30 jours. Les sommes versées d’avance constituent un acompte. Entre professionnels, tout retard entraîne des pénalités au taux de refinancement de la BCE majoré de 10 points et une indemnité de recouvrement fixée par l’article D. 441-5 du code de commerce.

4. Annulation et absence
Une annulation tardive ou l’absence du passager au rendez-vous peut donner lieu aux frais annoncés lors de la réservation, dans la limite du prix de la course. Si le transporteur annule, il rembourse toutes les sommes reçues, sans préjudice des autres droits du client. Le droit de rétractation ne s’applique pas (article L. 221-2, 9° du code de la consommation).

5. À bord
Chaque passager attache sa ceinture, et il est interdit de fumer. Les bagages volumineux, les animaux et les sièges pour enfant sont signalés lors de la réservation. Le chauffeur peut refuser ou interrompre une course lorsque la sécurité l’exige.

6. Responsabilité
Le transporteur est assuré pour le transport de personnes à titre onéreux. Il ne répond pas d’un retard causé par un cas de force majeure ou par le client. Le client répond des dégradations que lui-même ou ses passagers causent au véhicule.

7. Remplacement
En cas d’empêchement, le transporteur peut confier la course, au même prix, à un confrère inscrit au registre des VTC. Il en informe le client, qui peut alors annuler sans frais, et transmet à ce confrère les seules coordonnées utiles à la course.

8. Données personnelles
Les données du client servent à organiser et à facturer ses courses. Les factures sont conservées dix ans. Le client exerce ses droits d’accès, de rectification et d’effacement auprès du transporteur, et peut saisir la CNIL.

9. Réclamations
Toute réclamation est adressée par écrit au transporteur. Faute d’accord, un consommateur peut saisir gratuitement le médiateur de la consommation dont relève le transporteur. Le contrat est soumis au droit français.`;
