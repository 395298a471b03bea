botanical: Helianthus annuus
family: Asteraceae
group: grain
life: annual
part: fruit
sun: full
frost: halfHardy
waterEveryDays: 8
harvest: { days: 115, from: sowing }
soilPh: [6.0, 7.5]
spacingCm: 35
depthCm: 2.5
weeks:
  sow: [-1, 6]
problems: [birds, white-mould, downy-mildew, slugs, rust]
text:
  en:
    name: Sunflower
    synonyms: [Common sunflower]
    care: Water counts most from bud to petal fall, and tall kinds need earthing up or a stake. Net the heads against birds and cut them when their backs turn brown.
    sowing: Sow where it is to root, guarding the seedlings from slugs and pigeons, and wait four years before repeating a plot.
    soil: Deep enough for the taproot, with good potash and no shortage of boron.
  es:
    name: Girasol
    synonyms: [Maravilla, Mirasol]
    care: El agua importa sobre todo del botón a la caída de pétalos, y los altos piden aporque o tutor. Cubre las cabezas contra los pájaros y córtalas cuando el dorso pardee.
    sowing: Siembra de asiento, protege las plántulas de babosas y palomas, y no repitas parcela en cuatro años.
    soil: Hondo para su raíz pivotante, con buen potasio y sin falta de boro.
  fr:
    name: Tournesol
    synonyms: [Grand soleil]
    care: L'eau compte surtout du bouton à la chute des pétales, et les grands sujets veulent buttage ou tuteur. Protégez les têtes des oiseaux et coupez-les quand leur dos brunit.
    sowing: Semez en place, défendez les plantules des limaces et des pigeons, et attendez quatre ans avant de revenir sur la parcelle.
    soil: Assez profond pour le pivot, bien pourvu en potasse et en bore.
  de:
    name: Sonnenblume
    synonyms: [Gewöhnliche Sonnenblume]
    care: Wasser zählt vor allem von der Knospe bis zum Abblühen, hohe Sorten anhäufeln oder stützen. Die Körbe gegen Vögel einnetzen und schneiden, wenn ihre Rückseite braun wird.
    sowing: An Ort und Stelle säen, Keimlinge vor Schnecken und Tauben schützen und vier Jahre Anbaupause einhalten.
    soil: Tief genug für die Pfahlwurzel, gut mit Kali und Bor versorgt.
  pt:
    name: Girassol
    synonyms: [Mirassol]
    care: A água conta mais do botão à queda das pétalas, e os altos pedem amontoa ou tutor. Cubra os capítulos contra os pássaros e corte quando o dorso ficar castanho.
    sowing: Semeie no lugar, proteja as plântulas de lesmas e pombos e espere quatro anos para repetir a área.
    soil: Fundo para a raiz pivotante, com bom potássio e sem falta de boro.
  it:
    name: Girasole
    synonyms: [Elianto]
    care: L'acqua conta soprattutto dal bottone alla caduta dei petali, e le varietà alte vogliono rincalzo o tutore. Coprire le calatidi contro gli uccelli e tagliarle quando il dorso imbrunisce.
    sowing: Seminare a dimora, difendere le plantule da lumache e colombi e attendere quattro anni prima di tornare sul campo.
    soil: Abbastanza profondo per il fittone, ben dotato di potassio e boro.
  tr:
    name: Ayçiçeği
    synonyms: [Günebakan, Gündöndü]
    care: Su en çok tomurcuktan çiçek dökümüne kadar önemlidir; boylu çeşitler boğaz doldurma ya da herek ister. Tablaları kuşa karşı fileyle örtün, arkaları kahverengileşince kesin.
    sowing: Yerine ekin, filizleri sümüklü böcek ve güvercinden koruyun; aynı tarlaya dört yıl ara verin.
    soil: Kazık köke yetecek kadar derin, potasyum ve bor bakımından yeterli olmalı.
  ar:
    name: دوار الشمس
    synonyms: [عباد الشمس, ميال الشمس, نوارة الشمس]
    care: أهم الري من ظهور البرعم إلى سقوط البتلات، والأصناف الطويلة تحتاج ترديمًا أو دعامة. غط الأقراص بشبك ضد الطيور واقطعها حين يسمرّ ظهرها.
    sowing: ازرعه في مكانه واحم البادرات من البزاق والحمام، ولا تعده إلى الأرض نفسها قبل أربع سنوات.
    soil: عميقة تتسع لجذره الوتدي، غنية بالبوتاس ولا ينقصها البورون.
