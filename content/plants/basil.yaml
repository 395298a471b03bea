botanical: Ocimum basilicum
family: Lamiaceae
group: herb
life: annual
part: leaf
sun: full
frost: tender
waterEveryDays: 2
harvest:
  days: 60
  from: sowing
soilPh: [6, 7]
spacingCm: 25
depthCm: 0.3
weeks:
  startIndoors: [-6, -4]
  plantOut: [2, 6]
  sow: [2, 10]
repeatEveryDays: 28
problems: [downy-mildew, fusarium-wilt, slugs, aphids, damping-off]
text:
  en:
    name: Basil
    synonyms: [Sweet basil]
    care: Harvest whole tips just above a pair of leaves, and two shoots replace each. Even a cool night blackens it, above all if it goes to bed wet.
    sowing: Press the seed onto warm compost; a supermarket pot can be split into several plants.
    soil: Rich and quick-draining, more generous than other herbs want.
  es:
    name: Albahaca
    synonyms: [Alhábega]
    care: Corta puntas enteras justo sobre un par de hojas y saldrán dos brotes por cada una. Hasta una noche fresca la ennegrece, sobre todo si está mojada.
    sowing: Aprieta la semilla sobre sustrato tibio; una maceta del mercado se divide en varias plantas.
    soil: Rico y de drenaje rápido, más generoso que para otras aromáticas.
  fr:
    name: Basilic
    synonyms: []
    care: Cueillez des têtes entières juste au-dessus d'une paire de feuilles, deux pousses les remplacent. Une simple nuit fraîche le noircit, surtout mouillé.
    sowing: Plaquez la graine sur un terreau tiède ; un pot du commerce se divise en plusieurs pieds.
    soil: Riche et drainant, plus généreux que pour les autres aromatiques.
  de:
    name: Basilikum
    synonyms: [Königskraut]
    care: Ganze Triebspitzen knapp über einem Blattpaar ernten, dann wachsen zwei nach. Schon eine kühle Nacht schwärzt es, vor allem wenn es nass ist.
    sowing: Den Samen auf warme Erde drücken; ein gekaufter Topf lässt sich in mehrere Pflanzen teilen.
    soil: Nahrhaft und durchlässig, üppiger als für andere Kräuter.
  pt:
    name: Manjericão
    synonyms: [Basílico, Alfavaca]
    care: Colha pontas inteiras logo acima de um par de folhas, e nascem dois brotos no lugar. Até uma noite fresca o escurece, ainda mais se estiver molhado.
    sowing: Aperte a semente sobre substrato morno; um vaso de mercado se divide em várias mudas.
    soil: Rico e de drenagem rápida, mais farto que o de outras ervas.
  it:
    name: Basilico
    synonyms: []
    care: Raccogli cime intere appena sopra una coppia di foglie e ne nasceranno due. Basta una notte fresca ad annerirlo, soprattutto se è bagnato.
    sowing: Premi il seme su terriccio tiepido; un vasetto del mercato si divide in più piante.
    soil: Ricco e drenante, più generoso che per le altre aromatiche.
  tr:
    name: Fesleğen
    synonyms: [Reyhan]
    care: Uçları bir yaprak çiftinin hemen üstünden koparın, yerine iki sürgün çıkar. Serin bir gece bile, hele ıslaksa, onu karartır.
    sowing: Tohumu ılık harca bastırın; marketten alınan saksı birkaç bitkiye bölünebilir.
    soil: Diğer otlara göre daha zengin, suyu çabuk süzen toprak.
  ar:
    name: ريحان
    synonyms: [حبق]
    care: تُقطف القمم كاملة فوق زوج من الأوراق فينبت مكان كل منها فرعان. وتكفي ليلة باردة لتسويده، خاصة إن بات مبتلًا.
    sowing: تُكبس البذور على تربة دافئة، ويمكن تقسيم أصيص من السوق إلى عدة نباتات.
    soil: تربة غنية سريعة الصرف، أخصب مما تحتاجه بقية الأعشاب.
