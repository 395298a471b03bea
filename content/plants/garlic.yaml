botanical: Allium sativum
family: Amaryllidaceae
group: vegetable
life: annual
part: root
sun: full
frost: hardy
waterEveryDays: 7
harvest:
  days: 240
  from: sowing
soilPh: [6, 7]
spacingCm: 12
depthCm: 5
autumnWeeks: [-4, 2]
problems: [rust, onion-white-rot, leaf-miners]
text:
  en:
    name: Garlic
    synonyms: []
    care: Snap the curling flower stalks off hardneck kinds to swell the head. Lift when the lower third of the leaves is brown, before the cloves part.
    sowing: Plant the fattest cloves point up; they need a cold spell to divide.
    soil: Crumbly and never waterlogged in winter, without fresh manure.
    toxic: Large or daily amounts damage the blood of horses, cattle and sheep.
  es:
    name: Ajo
    synonyms: []
    care: Quita el escapo floral a los de cuello duro para que engorde la cabeza. Arranca cuando se seque el tercio inferior de las hojas, antes de que se abran los dientes.
    sowing: Planta los dientes más gordos con la punta hacia arriba; necesitan frío para dividirse.
    soil: Suelto, sin charcos en invierno ni estiércol fresco.
    toxic: En dosis grandes o diarias daña la sangre de caballos, vacas y ovejas.
  fr:
    name: Ail
    synonyms: []
    care: Cassez la hampe florale des aulx à bâton pour grossir la tête. Arrachez quand le tiers inférieur du feuillage a bruni, avant que les gousses s'écartent.
    sowing: Plantez les plus gros caïeux pointe en haut ; il leur faut du froid pour se diviser.
    soil: Meuble, jamais détrempé en hiver, sans fumier frais.
    toxic: En grande quantité ou chaque jour, il altère le sang des chevaux, bovins et moutons.
  de:
    name: Knoblauch
    synonyms: [Knofel]
    care: Die geringelten Blütenstiele ausbrechen, damit die Knolle dicker wird. Ernten, wenn das untere Drittel der Blätter braun ist, bevor die Zehen auseinanderfallen.
    sowing: Die dicksten Zehen mit der Spitze nach oben stecken; ohne Kältereiz teilen sie sich nicht.
    soil: Locker, im Winter nie staunass und ohne frischen Mist.
    toxic: Große oder tägliche Mengen schädigen das Blut von Pferden, Rindern und Schafen.
  pt:
    name: Alho
    synonyms: []
    care: Quebre a haste floral dos tipos que pendoam para engrossar a cabeça. Arranque quando o terço inferior das folhas secar, antes de os dentes se abrirem.
    sowing: Plante os dentes mais graúdos com a ponta para cima; precisam de frio para se dividir.
    soil: Solto, sem encharcar no inverno e sem esterco fresco.
    toxic: Em doses grandes ou diárias, prejudica o sangue de cavalos, bovinos e ovelhas.
  it:
    name: Aglio
    synonyms: []
    care: Spezza lo scapo fiorale per far ingrossare la testa. Raccogli quando il terzo inferiore delle foglie è secco, prima che gli spicchi si aprano.
    sowing: Pianta gli spicchi più grossi a punta in su; serve il freddo perché si dividano.
    soil: Sciolto, mai fradicio d'inverno e senza letame fresco.
    toxic: In dosi alte o quotidiane danneggia il sangue di cavalli, bovini e pecore.
  tr:
    name: Sarımsak
    synonyms: [Sarmısak]
    care: Baş irileşsin diye kıvrılan çiçek saplarını koparın. Yaprakların alt üçte biri kuruyunca, dişler ayrılmadan sökün.
    sowing: En iri dişleri sivri ucu yukarı dikin; diş bağlaması için soğuk görmesi gerekir.
    soil: Gevşek, kışın su tutmayan ve taze gübre verilmemiş toprak.
    toxic: Çok ya da her gün verilirse at, sığır ve koyunların kanına zarar verir.
  ar:
    name: ثوم
    synonyms: [توم]
    care: تُكسر الشماريخ الزهرية الملتفة ليكبر الرأس. يُقلع حين يجف الثلث السفلي من الأوراق وقبل أن تتفرق الفصوص.
    sowing: تُغرس أكبر الفصوص وطرفها المدبب إلى أعلى، وتحتاج إلى برد كي تفصص.
    soil: تربة مفككة لا تغدق شتاءً وخالية من السماد الطري.
    toxic: الكميات الكبيرة أو اليومية تضر بدم الخيول والأبقار والأغنام.
