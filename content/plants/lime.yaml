botanical: Citrus aurantiifolia
family: Rutaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: tender
waterEveryDays: 5
soilPh: [6.0, 6.8]
spacingCm: 450
weeks:
  plantOut: [3, 12]
problems: [citrus-greening, canker, leaf-miners, anthracnose, scale-insects]
text:
  en:
    name: Lime
    synonyms: [Key lime, Mexican lime]
    care: The most cold-shy of the common citrus, it sheds leaves in a chill. Pick while green, when the skin turns smooth and gives a little; a short dry spell, then watering, brings fresh blossom.
    sowing: Key limes come true from seed or air layers, while Persian limes are grafted. Plant out once nights are warm.
    soil: Sandy or rocky ground suits it, even over limestone, but never heavy clay.
  es:
    name: Lima
    synonyms: [Limón criollo, Limón sutil, Limón mexicano, Limero]
    care: Es el cítrico común más friolero y pierde hoja con el fresco. Cosecha en verde, cuando la piel se alisa y cede; una breve sequía seguida de riego provoca nueva floración.
    sowing: La criolla sale fiel de semilla o acodo; la persa se injerta. Planta cuando las noches sean cálidas.
    soil: Arenoso o pedregoso, incluso sobre caliza, pero nunca de arcilla pesada.
  fr:
    name: Limettier
    synonyms: [Citron vert, Lime]
    care: Le plus frileux des agrumes courants, il s'effeuille au moindre froid. Cueillez vert, quand la peau devient lisse et souple ; une courte sécheresse suivie d'arrosages relance la floraison.
    sowing: La lime mexicaine se sème ou se marcotte, celle de Tahiti se greffe. Plantez quand les nuits sont chaudes.
    soil: Sableux ou rocailleux, même sur calcaire, mais jamais d'argile lourde.
  de:
    name: Limette
    synonyms: [Echte Limette, Limone]
    care: Als kälteempfindlichste gängige Zitrusart wirft sie bei Kühle Laub ab. Grün ernten, wenn die Schale glatt wird und nachgibt; kurze Trockenheit und dann Wasser lösen eine neue Blüte aus.
    sowing: Echte Limetten lassen sich säen oder abmoosen, Persische werden veredelt. Erst bei warmen Nächten auspflanzen.
    soil: Sandig oder steinig, selbst über Kalkfels, aber nie schwerer Ton.
  pt:
    name: Lima-ácida
    synonyms: [Limão-galego, Limão-taiti, Lima]
    care: É o mais friorento dos cítricos comuns e perde folhas com o frio. Colha verde, quando a casca alisa e cede; uma seca curta seguida de rega traz nova florada.
    sowing: O galego sai fiel de semente ou alporque; o taiti é enxertado. Plante quando as noites estiverem quentes.
    soil: Arenoso ou pedregoso, mesmo sobre calcário, mas nunca de argila pesada.
  it:
    name: Lime
    synonyms: [Limetta, Limetta messicana]
    care: È il più freddoloso degli agrumi comuni e col fresco perde le foglie. Raccogli verde, quando la buccia è liscia e cedevole; una breve asciutta seguita da irrigazione lo fa rifiorire.
    sowing: Il messicano viene fedele da seme o margotta, quello di Tahiti si innesta. Pianta quando le notti sono calde.
    soil: Sabbioso o sassoso, anche su calcare, ma mai di argilla pesante.
  tr:
    name: Misket limonu
    synonyms: [Laym, Lime, Yeşil limon]
    care: Yaygın turunçgillerin en üşüyenidir, serinde yaprak döker. Kabuğu düzleşip hafif yumuşayınca yeşilken toplayın; kısa bir susuzluğun ardından sulamak yeniden çiçek açtırır.
    sowing: Meksika tipi tohumdan veya havai daldırmayla, Tahiti tipi aşıyla çoğaltılır. Geceler ısınınca yerine dikin.
    soil: Kireçtaşı üstünde bile kumlu veya taşlı toprak uyar, ağır kil uymaz.
  ar:
    name: الليمون البنزهير
    synonyms: [لومي, ليمون بلدي, ليم, نومي بصرة]
    care: أشد الحمضيات الشائعة تأثرًا بالبرد، وتسقط أوراقه معه. اقطفه أخضر حين تملس قشرته وتلين، والتصويم القصير ثم الري يدفعانه إلى إزهار جديد.
    sowing: يُكاثر البلدي بالبذور أو الترقيد الهوائي، أما العجمي فيُطعّم. اغرسه حين تدفأ الليالي.
    soil: رملية أو حجرية ولو فوق صخر كلسي، ولا يصلح له الطين الثقيل.
