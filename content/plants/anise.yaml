botanical: Pimpinella anisum
family: Apiaceae
group: herb
life: annual
part: fruit
sun: full
frost: halfHardy
waterEveryDays: 7
harvest: { days: 130, from: sowing }
soilPh: [6.5, 7.2]
spacingCm: 15
depthCm: 0.8
weeks:
  sow: [-1, 3]
problems: [aphids, leaf-spot, powdery-mildew, rust]
text:
  en:
    name: Anise
    synonyms: [Aniseed]
    care: Give the weak stems shelter from wind and stop watering once seed has set. Cut the umbels when the central ones turn grey-green and finish drying under a roof, as rain blackens them.
    sowing: Sow in place because of the taproot, early enough to leave four warm months, and keep moist through the slow emergence.
    soil: Light, limy and quick to warm; cold clay seldom ripens a crop.
  es:
    name: Anís
    synonyms: [Anís verde, Matalahúva]
    care: Protege del viento sus tallos débiles y deja de regar tras el cuajado. Corta las umbelas cuando las centrales estén verde grisáceas y sécalas bajo techo, porque la lluvia las ennegrece.
    sowing: Siembra de asiento por su raíz pivotante, con cuatro meses cálidos por delante, y mantén la humedad durante la lenta nascencia.
    soil: Ligero, calizo y que se caliente pronto; en arcilla fría rara vez madura.
  fr:
    name: Anis vert
    synonyms: [Anis cultivé]
    care: Abritez du vent ses tiges frêles et cessez d'arroser après la nouaison. Coupez les ombelles quand celles du centre virent au gris-vert et séchez-les à couvert, car la pluie les noircit.
    sowing: Semez en place à cause du pivot, avec quatre mois chauds devant vous, et gardez humide pendant la lente levée.
    soil: Léger, calcaire, vite réchauffé ; en argile froide, il mûrit rarement.
  de:
    name: Anis
    synonyms: [Echter Anis]
    care: Die schwachen Stängel vor Wind schützen und nach dem Samenansatz nicht mehr gießen. Schneiden, wenn die Hauptdolden graugrün werden, und unter Dach nachtrocknen, denn Regen schwärzt sie.
    sowing: Wegen der Pfahlwurzel direkt säen, solange noch vier warme Monate bleiben, und während der langen Keimzeit feucht halten.
    soil: Leicht, kalkreich und schnell erwärmt; auf kaltem Ton reift er selten aus.
  pt:
    name: Anis
    synonyms: [Erva-doce, Anis-verde]
    care: Abrigue do vento as hastes fracas e pare de regar depois de formados os grãos. Corte as umbelas quando as centrais ficarem verde-acinzentadas e seque sob cobertura, pois a chuva as escurece.
    sowing: Semeie no lugar, por causa da raiz pivotante, com quatro meses quentes pela frente, e mantenha úmido durante a lenta germinação.
    soil: Leve, calcário e que aqueça depressa; em argila fria raramente amadurece.
  it:
    name: Anice
    synonyms: [Anice verde]
    care: Riparare dal vento gli steli deboli e sospendere l'acqua dopo l'allegagione. Tagliare le ombrelle quando le centrali sono grigio-verdi e seccarle al coperto, perché la pioggia le annerisce.
    sowing: Seminare a dimora per via del fittone, con quattro mesi caldi davanti, e tenere umido durante la lenta emergenza.
    soil: Leggero, calcareo e pronto a scaldarsi; su argilla fredda matura di rado.
  tr:
    name: Anason
    synonyms: [Enisen]
    care: Zayıf sapları rüzgârdan koruyun, tane bağlayınca suyu kesin. Ana şemsiyeler gri yeşile dönünce biçip çatı altında kurutun; yağmur taneyi karartır.
    sowing: Kazık köklü olduğundan yerine, önünde dört sıcak ay kalacak şekilde ekin; yavaş çıkış boyunca nemli tutun.
    soil: Hafif, kireçli, çabuk ısınan toprak ister; soğuk kilde nadiren olgunlaşır.
  ar:
    name: يانسون
    synonyms: [ينسون, أنيسون, حبة حلاوة]
    care: احم سيقانه الضعيفة من الريح وأوقف الري بعد العقد. اقطع النورات حين تصير الوسطى خضراء رمادية وأكمل تجفيفها تحت سقف، فالمطر يسوّدها.
    sowing: ازرعه في مكانه لأن جذره وتدي، وأمامه أربعة أشهر دافئة، وأبق الأرض رطبة طوال إنباته البطيء.
    soil: خفيفة كلسية تدفأ سريعًا، وقلما ينضج في الطين البارد.
