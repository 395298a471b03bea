kind: disease
text:
  en:
    name: Peach leaf curl
    signs: Spring leaves of peach and almond thicken, blister red and drop.
    remedy: Keep rain off the branches from midwinter to leafing, or use an approved spray before the buds swell. Once it shows, just pick off the leaves and water well for regrowth.
  es:
    name: Abolladura del melocotonero
    signs: En primavera las hojas de melocotonero y almendro engrosan, se ampollan de rojo y caen.
    remedy: Resguarda las ramas de la lluvia desde pleno invierno hasta la brotación, o trata con un producto autorizado antes de hincharse las yemas. Si ya se ve, quita las hojas y riega para que rebrote.
  fr:
    name: Cloque du pêcher
    signs: Au printemps, les feuilles de pêcher et d’amandier s’épaississent, se boursouflent de rouge et tombent.
    remedy: Abritez les branches de la pluie du cœur de l’hiver à la feuillaison, ou traitez avec un produit autorisé avant le gonflement des bourgeons. Ensuite, ôtez seulement les feuilles et arrosez pour la repousse.
  de:
    name: Kräuselkrankheit
    signs: Im Frühjahr verdicken sich Pfirsich- und Mandelblätter, werden rotblasig und fallen ab.
    remedy: Die Zweige vom Hochwinter bis zum Austrieb vor Regen schützen oder vor dem Knospenschwellen ein zugelassenes Mittel spritzen. Später nur noch abpflücken und für den Neuaustrieb wässern.
  pt:
    name: Crespeira do pessegueiro
    signs: Na primavera as folhas de pessegueiro e amendoeira engrossam, formam bolhas vermelhas e caem.
    remedy: Proteja os ramos da chuva do meio do inverno à brotação, ou trate com produto autorizado antes de as gemas incharem. Depois de visível, só tire as folhas e regue para a rebrota.
  it:
    name: Bolla del pesco
    signs: In primavera le foglie di pesco e mandorlo si ispessiscono, fanno bolle rosse e cadono.
    remedy: Ripara i rami dalla pioggia da metà inverno alla fogliazione, o tratta con un prodotto autorizzato prima che le gemme gonfino. A sintomi comparsi, togli le foglie e irriga per la ripresa.
  tr:
    name: Şeftali yaprak kıvırcıklığı
    signs: İlkbaharda şeftali ve badem yaprakları kalınlaşır, kızarıp kabarır ve dökülür.
    remedy: Kış ortasından yapraklanmaya dek dalları yağmurdan koruyun ya da gözler kabarmadan ruhsatlı ilaç atın. Belirti çıktıysa yalnızca yaprakları toplayıp yeni sürgün için sulayın.
  ar:
    name: تجعد أوراق الخوخ
    signs: تغلظ أوراق الخوخ واللوز في الربيع وتنتفخ محمرّة ثم تسقط.
    remedy: احمِ الأفرع من المطر من منتصف الشتاء حتى التوريق، أو رشّ مادة مرخصة قبل انتفاخ البراعم. بعد ظهوره اكتفِ بنزع الأوراق والسقي لتجديد النمو.
