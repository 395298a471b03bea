botanical: Cucurbita pepo
family: Cucurbitaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 2
harvest:
  days: 55
  from: sowing
soilPh: [6.0, 6.8]
spacingCm: 80
depthCm: 2.5
weeks:
  startIndoors: [-3, -1]
  plantOut: [1, 4]
  sow: [1, 8]
problems: [powdery-mildew, mosaic-virus, slugs, aphids, blossom-end-rot]
text:
  en:
    name: Courgette
    synonyms: [Zucchini, Marrow, Summer squash]
    care: Cut the fruits small, several times a week, and pollinate by hand if the young ones yellow and drop. Never eat a bitter courgette, as cooking does not destroy its toxin.
    sowing: Set each seed on its edge; a second sowing in early summer takes over when the first plants tire.
    soil: A greedy feeder, happiest in a planting hole half filled with compost.
  es:
    name: Calabacín
    synonyms: [Calabacita, Zapallito, Zucchini]
    care: Corta los frutos pequeños, varias veces por semana, y poliniza a mano si amarillean y caen. Nunca comas un calabacín amargo, porque la cocción no destruye su toxina.
    sowing: Pon cada semilla de canto; una segunda siembra a principios de verano releva a las matas agotadas.
    soil: Muy exigente, agradece un hoyo lleno hasta la mitad de compost.
  fr:
    name: Courgette
    synonyms: [Zucchini]
    care: Cueillez les fruits petits, plusieurs fois par semaine, et pollinisez à la main s'ils jaunissent et tombent. Ne mangez jamais une courgette amère, car sa toxine résiste à la cuisson.
    sowing: Posez chaque graine sur la tranche; un second semis en début d'été relaie les pieds fatigués.
    soil: Gourmande, elle aime un trou de plantation à moitié rempli de compost.
  de:
    name: Zucchini
    synonyms: [Zucchetti]
    care: Die Früchte mehrmals pro Woche jung schneiden und von Hand bestäuben, wenn die Ansätze gelb abfallen. Bittere Zucchini niemals essen, ihr Gift übersteht das Kochen.
    sowing: Die Kerne hochkant stecken; eine zweite Saat im Frühsommer löst die erschöpften Pflanzen ab.
    soil: Starkzehrer, der ein halb mit Kompost gefülltes Pflanzloch liebt.
  pt:
    name: Abobrinha
    synonyms: [Curgete, Courgette, Abobrinha-italiana]
    care: Corte os frutos pequenos, várias vezes por semana, e polinize à mão se amarelarem e caírem. Nunca coma abobrinha amarga, porque o cozimento não destrói a toxina.
    sowing: Ponha cada semente de lado; uma segunda semeadura no começo do verão substitui os pés cansados.
    soil: Muito exigente, gosta de cova cheia de composto até a metade.
  it:
    name: Zucchina
    synonyms: [Zucchino]
    care: Taglia i frutti piccoli, più volte a settimana, e impollina a mano se ingialliscono e cadono. Non mangiare mai una zucchina amara, perché la tossina resiste alla cottura.
    sowing: Metti ogni seme di taglio; una seconda semina a inizio estate sostituisce le piante esaurite.
    soil: Molto esigente, ama una buca riempita per metà di compost.
  tr:
    name: Sakız kabağı
    synonyms: [Kabak, Yazlık kabak]
    care: Meyveleri haftada birkaç kez körpeyken kesin; küçükken sararıp dökülüyorsa elle tozlayın. Acı çıkan kabağı asla yemeyin, çünkü zehri pişirmekle kaybolmaz.
    sowing: Çekirdekleri yan dikin; yaz başında yapılan ikinci ekim yorulan bitkilerin yerini alır.
    soil: Çok besin ister; yarısı kompostla doldurulmuş ocakta en iyi gelişir.
  ar:
    name: كوسا
    synonyms: [كوسة, قرع أخضر, شجر, كوسى]
    care: اقطف الثمار صغيرة عدة مرات في الأسبوع، ولقّح يدويًا إن اصفرّت وتساقطت. لا تأكل كوسا مُرّة أبدًا، فالطبخ لا يزيل سمّها.
    sowing: ضع كل بذرة على حافتها، وازرع عروة ثانية أول الصيف لتخلف النباتات المنهكة.
    soil: نبات شره يجود في جورة مملوءة إلى نصفها بالكمبوست.
