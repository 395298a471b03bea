botanical: Prunus persica
family: Rosaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 7
soilPh: [5.8, 6.8]
spacingCm: 450
weeks:
  plantOut: [-6, -1]
autumnWeeks: [0, 5]
problems: [peach-leaf-curl, brown-rot, aphids, fruit-flies, shot-hole]
text:
  en:
    name: Peach
    synonyms: [Nectarine]
    care: Prune hard each year, because a shoot fruits only once, and thin the fruitlets to a hand's width apart. Keeping rain off the swelling buds prevents most leaf curl.
    sowing: Plant a one-year grafted tree suited to your winter chill; in cold districts wait for spring and use a sunny wall.
    soil: Light, warm and free-draining; waterlogging kills it and lime yellows it.
    toxic: Peach kernels and leaves, above all on wilting prunings, can poison ruminants, horses and pigs with cyanide.
  es:
    name: Melocotonero
    synonyms: [Duraznero, Durazno, Melocotón, Nectarina]
    care: Poda fuerte cada año, porque cada ramo fructifica una sola vez, y deja un palmo entre frutos. Resguardar de la lluvia las yemas hinchadas evita casi toda la abolladura.
    sowing: Planta un injerto de un año adecuado al frío de tu invierno; en zonas frías, en primavera y junto a un muro soleado.
    soil: Ligero, cálido y permeable; el encharcamiento lo mata y la cal lo amarillea.
    toxic: Sus semillas y hojas, sobre todo en restos de poda marchitos, pueden intoxicar con cianuro a rumiantes, caballos y cerdos.
  fr:
    name: Pêcher
    synonyms: [Pêche, Nectarine, Brugnon]
    care: Taillez court chaque année, un rameau ne fructifiant qu'une fois, et laissez une main entre les fruits. Abriter de la pluie les bourgeons qui gonflent évite l'essentiel de la cloque.
    sowing: Plantez un scion adapté au froid de vos hivers ; en région rude, au printemps et contre un mur ensoleillé.
    soil: Léger, chaud et filtrant ; l'eau stagnante le tue et le calcaire le jaunit.
    toxic: Amandes et feuilles de pêcher, surtout sur les rameaux taillés qui fanent, peuvent intoxiquer au cyanure ruminants, chevaux et porcs.
  de:
    name: Pfirsich
    synonyms: [Nektarine, Weinbergpfirsich]
    care: Jährlich kräftig schneiden, da jeder Trieb nur einmal trägt, und die Früchte auf Handbreite ausdünnen. Ein Regendach über den schwellenden Knospen verhindert die Kräuselkrankheit weitgehend.
    sowing: Eine einjährige Veredelung passend zur örtlichen Winterkälte setzen, in rauen Lagen erst im Frühjahr an eine sonnige Wand.
    soil: Leicht, warm und durchlässig; Staunässe tötet ihn, Kalk lässt ihn vergilben.
    toxic: Pfirsichkerne und Blätter, vor allem an welkem Schnittgut, können Wiederkäuer, Pferde und Schweine mit Blausäure vergiften.
  pt:
    name: Pessegueiro
    synonyms: [Pêssego, Nectarina]
    care: Pode forte todo ano, pois cada ramo frutifica uma só vez, e deixe uma mão entre os frutos. Abrigar da chuva as gemas inchadas evita quase toda a crespeira.
    sowing: Plante muda de um ano adequada ao frio do seu inverno; em regiões geladas, na primavera e junto a muro ensolarado.
    soil: Leve, quente e permeável; o encharcamento mata e o calcário amarelece as folhas.
    toxic: Sementes e folhas do pessegueiro, sobretudo em restos de poda murchos, podem intoxicar com cianeto ruminantes, cavalos e porcos.
  it:
    name: Pesco
    synonyms: [Pesca, Nettarina, Percoca]
    care: Pota energicamente ogni anno, perché un ramo fruttifica una volta sola, e lascia un palmo tra i frutti. Riparare dalla pioggia le gemme ingrossate evita gran parte della bolla.
    sowing: Pianta un astone adatto al freddo dei tuoi inverni; nelle zone rigide, in primavera e contro un muro soleggiato.
    soil: Leggero, caldo e permeabile; il ristagno lo uccide e il calcare lo ingiallisce.
    toxic: Semi e foglie di pesco, specie sulle potature appassite, possono avvelenare con cianuro ruminanti, cavalli e maiali.
  tr:
    name: Şeftali
    synonyms: [Nektarin]
    care: Her sürgün bir kez meyve verdiğinden her yıl sert budayın ve meyveleri bir el arayla seyreltin. Kabaran gözleri yağmurdan korumak yaprak kıvırcıklığını büyük ölçüde önler.
    sowing: Yörenizin kış soğuğuna uygun bir yaşında fidan seçin; soğuk yerlerde ilkbaharda, güneşli bir duvar önüne dikin.
    soil: Hafif, sıcak ve süzek olmalı; durgun su kurutur, kireç sarartır.
    toxic: Şeftali çekirdeği ve özellikle budama artıklarındaki solmuş yapraklar geviş getirenleri, atları ve domuzları siyanürle zehirleyebilir.
  ar:
    name: الخوخ
    synonyms: [دراق, دراقن, نكتارين, فرسك]
    care: قلّم بشدة كل عام لأن الغصن يثمر مرة واحدة، واترك عرض كف بين الثمار. حماية البراعم المنتفخة من المطر تمنع معظم تجعد الأوراق.
    sowing: اغرس شتلة بعمر سنة تناسب برودة شتائك، وفي المناطق الباردة انتظر الربيع واختر جدارًا مشمسًا.
    soil: خفيفة دافئة سريعة الصرف، فالغدق يقتله والكلس يصفّر أوراقه.
    toxic: لب نواه وأوراقه، ولا سيما في مخلفات التقليم الذابلة، قد تسمم المجترات والخيل والخنازير بالسيانيد.
