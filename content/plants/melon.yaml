botanical: Cucumis melo
family: Cucurbitaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 3
harvest:
  days: 90
  from: sowing
soilPh: [6.0, 7.5]
spacingCm: 75
depthCm: 1.5
weeks:
  startIndoors: [-4, -2]
  plantOut: [2, 4]
  sow: [2, 6]
problems: [powdery-mildew, fusarium-wilt, aphids, downy-mildew, fruit-splitting]
text:
  en:
    name: Melon
    synonyms: [Cantaloupe, Muskmelon, Honeydew]
    care: Pinch the leading shoot early, since fruit comes on the side branches, and water less as it ripens. A cantaloupe is ready when it smells sweet and cracks around the stalk.
    sowing: Sow on a ridge in real warmth and keep the neck of each seedling clear of the soil.
    soil: Deep, sun-warmed loam with good potash, neutral or slightly limy.
  es:
    name: Melón
    synonyms: [Cantalupo]
    care: Despunta pronto la guía principal, porque fructifica en las ramas laterales, y reduce el riego al madurar. El cantalupo está listo cuando huele dulce y se agrieta junto al pedúnculo.
    sowing: Siembra en caballón con calor asentado y deja el cuello de cada planta libre de tierra.
    soil: Franco, hondo y soleado, rico en potasio, neutro o algo calizo.
  fr:
    name: Melon
    synonyms: [Cantaloup]
    care: Étêtez tôt la tige principale, car les fruits naissent sur les ramifications, et arrosez moins à la maturation. Un charentais est prêt quand il embaume et que son pédoncule se décolle.
    sowing: Semez sur billon, par vraie chaleur, et gardez le collet des plants bien dégagé.
    soil: Profond, ensoleillé, riche en potasse, neutre ou un peu calcaire.
  de:
    name: Zuckermelone
    synonyms: [Melone, Honigmelone, Cantaloupe]
    care: Den Haupttrieb früh entspitzen, denn die Früchte sitzen an Seitentrieben, und zur Reife weniger gießen. Eine Cantaloupe ist reif, wenn sie duftet und rund um den Stiel einreißt.
    sowing: Bei beständiger Wärme auf Dämme säen und den Wurzelhals der Sämlinge frei von Erde halten.
    soil: Tiefer, sonnenwarmer Lehm mit reichlich Kalium, neutral bis leicht kalkhaltig.
  pt:
    name: Melão
    synonyms: [Meloa, Meloeiro]
    care: Desponte cedo a rama principal, pois os frutos nascem nas laterais, e regue menos na maturação. O cantalupo está no ponto quando perfuma e racha em volta do cabinho.
    sowing: Semeie em camalhões com calor firme e mantenha o colo de cada muda livre de terra.
    soil: Franco, profundo e ensolarado, rico em potássio, neutro ou um pouco calcário.
  it:
    name: Melone
    synonyms: [Popone]
    care: Cima presto il tralcio principale, perché i frutti nascono sui laterali, e riduci l'acqua in maturazione. Il retato è pronto quando profuma e si screpola attorno al peduncolo.
    sowing: Semina su una baulatura a caldo stabile e tieni il colletto delle piantine libero dalla terra.
    soil: Profondo, soleggiato, ricco di potassio, neutro o appena calcareo.
  tr:
    name: Kavun
    synonyms: []
    care: Meyve yan kollarda oluştuğu için ana sürgünün ucunu erken alın, olgunlaşırken suyu azaltın. Kokulu çeşitler mis gibi kokup sap çevresi çatlayınca hasada gelir.
    sowing: Sıcaklar oturunca sırta ekin ve fidelerin kök boğazını toprakla örtmeyin.
    soil: Derin, güneş gören, potasyumca zengin, nötr ya da hafif kireçli tınlı toprak.
  ar:
    name: شمام
    synonyms: [بطيخ أصفر, كنتالوب, قاوون, جرو]
    care: قصّ قمة الساق الرئيسية مبكرًا لأن الثمار تُحمل على الفروع، وخفف الري عند النضج. ينضج الكنتالوب حين تفوح رائحته ويتشقق ما حول عنقه.
    sowing: ابذر على مصاطب بعد استقرار الحر، وأبقِ عنق كل بادرة مكشوفًا من التراب.
    soil: تربة طميية عميقة مشمسة غنية بالبوتاسيوم، متعادلة أو كلسية قليلًا.
