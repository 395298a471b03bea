botanical: Trifolium repens
family: Fabaceae
group: fodder
life: perennial
part: leaf
sun: full
frost: hardy
harvest: { days: 90, from: sowing }
soilPh: [5.8, 7.0]
depthCm: 0.5
weeks:
  sow: [-6, 6]
autumnWeeks: [-10, -6]
problems: [slugs, weevils, white-mould, leaf-spot]
text:
  en:
    name: White clover
    synonyms: [Dutch clover, Ladino clover]
    care: Keep the sward grazed short in spring so that light reaches the creeping runners, and hold back nitrogen, which favours the grass. Small-leaved kinds suit sheep and paths, large-leaved ones cattle.
    sowing: Scatter the tiny seed on scratched, open turf before rain and let a roller or the flock tread it in.
    soil: Needs steady moisture and phosphate, as its shallow roots stop work in drought.
    toxic: Clover-rich pasture can bloat hungry cattle and sheep, and some strains release small amounts of cyanide.
  es:
    name: Trébol blanco
    synonyms: [Trébol ladino, Trébol rastrero]
    care: Mantén corto el pasto en primavera para que llegue luz a los estolones, y limita el nitrógeno, que favorece a la gramínea. El de hoja pequeña va con ovejas; el de hoja grande, con vacas.
    sowing: Esparce la semilla sobre el prado arañado antes de la lluvia y entiérrala con rodillo o con el paso del rebaño.
    soil: Pide humedad constante y fósforo, pues su raíz somera se para con la sequía.
    toxic: Un pasto con mucho trébol puede timpanizar a vacas y ovejas hambrientas, y algunas variedades liberan algo de cianuro.
  fr:
    name: Trèfle blanc
    synonyms: [Trèfle rampant, Trèfle ladino]
    care: Faites pâturer ras au printemps pour éclairer les stolons, et limitez l'azote, qui favorise la graminée. Les types à petites feuilles vont aux moutons et aux allées, les grands aux bovins.
    sowing: Semez sur une prairie griffée avant la pluie, puis faites passer le rouleau ou le troupeau.
    soil: Il veut fraîcheur et phosphore, ses racines superficielles s'arrêtant en sécheresse.
    toxic: Une pâture riche en trèfle peut météoriser bovins et moutons affamés, et certaines variétés libèrent un peu de cyanure.
  de:
    name: Weißklee
    synonyms: [Kriechklee]
    care: Die Narbe im Frühjahr kurz halten, damit Licht an die Ausläufer kommt, und mit Stickstoff sparen, der das Gras fördert. Kleinblättrige Sorten passen zu Schafen und Wegen, großblättrige zu Rindern.
    sowing: Vor Regen auf die aufgestriegelte Narbe streuen und anwalzen oder von der Herde eintreten lassen.
    soil: Braucht stete Feuchte und Phosphat, da die flachen Wurzeln bei Dürre versagen.
    toxic: Kleereiche Weide kann hungrige Rinder und Schafe aufblähen, und manche Sorten setzen etwas Blausäure frei.
  pt:
    name: Trevo-branco
    synonyms: [Trevo-ladino, Trevo-rasteiro]
    care: Mantenha o pasto baixo na primavera para a luz chegar aos estolões, e limite o nitrogênio, que favorece o capim. O de folha pequena serve a ovelhas; o de folha grande, a bovinos.
    sowing: Espalhe a semente no pasto escarificado antes da chuva e firme com rolo ou com o pisoteio do rebanho.
    soil: Pede umidade constante e fósforo, pois a raiz rasa para na seca.
    toxic: Pasto com muito trevo pode causar timpanismo em bovinos e ovinos famintos, e algumas variedades liberam um pouco de cianeto.
  it:
    name: Trifoglio bianco
    synonyms: [Trifoglio ladino, Trifoglio repente]
    care: Tenere basso il cotico in primavera perché la luce arrivi agli stoloni, e limitare l'azoto, che favorisce le graminacee. I tipi a foglia piccola vanno per pecore e vialetti, quelli grandi per bovini.
    sowing: Spargere il seme sul prato erpicato prima della pioggia e farlo aderire col rullo o col passaggio del gregge.
    soil: Vuole umidità costante e fosforo, perché le radici superficiali si fermano con la siccità.
    toxic: Un pascolo ricco di trifoglio può gonfiare bovini e ovini affamati, e alcune varietà liberano un po' di cianuro.
  tr:
    name: Ak üçgül
    synonyms: [Beyaz üçgül, Ak tırfıl]
    care: Sürünücü saplara ışık gelsin diye ilkbaharda merayı kısa otlatın; çimi azdıran azotu kısın. Küçük yapraklılar koyuna ve bahçe yoluna, iri yapraklılar sığıra uyar.
    sowing: Minik tohumu yağmurdan önce tırmıklanmış meraya serpin, merdaneyle ya da sürüye çiğneterek bastırın.
    soil: Sürekli nem ve fosfor ister; yüzlek kökleri kurakta çalışmaz.
    toxic: Üçgülü bol mera aç sığır ve koyunları şişirebilir; bazı çeşitler az miktarda siyanür salar.
  ar:
    name: نفل أبيض
    synonyms: [برسيم أبيض, نفل زاحف]
    care: أبق المرعى قصيرًا في الربيع ليصل الضوء إلى مداداته، وقلل الآزوت الذي يقوّي النجيل عليه. صغير الورق يناسب الأغنام والممرات، وكبيره يناسب الأبقار.
    sowing: انثر بذوره الدقيقة على مرعى ممشوط قبل المطر، واكبسها بمدحلة أو بدوس القطيع.
    soil: يحتاج رطوبة دائمة وفوسفاتًا، فجذوره السطحية تتوقف في الجفاف.
    toxic: المرعى الغني به قد ينفخ الأبقار والأغنام الجائعة، وبعض سلالاته تطلق قليلًا من السيانيد.
