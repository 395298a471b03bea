botanical: Vicia faba
family: Fabaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: hardy
waterEveryDays: 6
harvest:
  days: 105
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 18
depthCm: 5
weeks:
  sow: [-8, 0]
autumnWeeks: [-4, 2]
problems: [aphids, chocolate-spot, rust, weevils, ascochyta-blight]
text:
  en:
    name: Broad bean
    synonyms: [Fava bean, Faba bean]
    care: Nip out the soft tops when the lowest pods form, which robs blackfly of their favourite spot. Run string round the row against wind, and pick while the bean's scar is still pale.
    sowing: Sow in autumn where winters are mild, otherwise as soon as the ground can be worked, in double rows.
    soil: Firm, heavy, moisture-holding land is best, even clay, if it is not acid.
    toxic: Vicine and tannins in the seed harm laying hens and pigs when it makes up much of the ration.
  es:
    name: Haba
    synonyms: []
    care: Despunta los brotes al cuajar las primeras vainas, y el pulgón negro perderá su sitio favorito. Rodea la hilera con cuerda contra el viento y recoge mientras la uña del grano siga clara.
    sowing: Siembra en líneas dobles en otoño si el invierno es suave; si no, en cuanto se pueda labrar.
    soil: Prefiere tierra fuerte y fresca, incluso arcillosa, siempre que no sea ácida.
    toxic: La vicina y los taninos del grano perjudican a ponedoras y cerdos si este abunda en la ración.
  fr:
    name: Fève
    synonyms: [Gourgane]
    care: Pincez les têtes dès les premières gousses pour priver le puceron noir de son refuge. Ceinturez le rang d'une ficelle contre le vent et cueillez tant que le hile reste clair.
    sowing: Semez en rangs doubles à l'automne sous climat doux, ailleurs dès que la terre se travaille.
    soil: Une terre forte et fraîche, même argileuse, pourvu qu'elle ne soit pas acide.
    toxic: La vicine et les tanins des graines nuisent aux pondeuses et aux porcs quand la ration en contient beaucoup.
  de:
    name: Dicke Bohne
    synonyms: [Puffbohne, Saubohne, Ackerbohne]
    care: Beim ersten Hülsenansatz die weichen Spitzen ausbrechen, das nimmt der Schwarzen Bohnenlaus ihren Lieblingsplatz. Die Reihe mit Schnur gegen Wind sichern und ernten, solange der Nabel hell ist.
    sowing: In Doppelreihen säen, in milden Lagen im Herbst, sonst sobald der Boden offen ist.
    soil: Schwerer, wasserhaltender Boden, gern auch Ton, nur nicht sauer.
    toxic: Vicin und Gerbstoffe der Samen schaden Legehennen und Schweinen bei hohem Anteil in der Ration.
  pt:
    name: Fava
    synonyms: [Fava-italiana, Faveira]
    care: Corte os ponteiros quando surgirem as primeiras vagens, tirando do pulgão-preto o lugar preferido. Cerque a linha com barbante contra o vento e colha enquanto o olho do grão estiver claro.
    sowing: Semeie em linhas duplas no outono onde o inverno é ameno; nos demais lugares, assim que der para lavrar.
    soil: Prefere terra pesada e fresca, até argilosa, desde que não seja ácida.
    toxic: A vicina e os taninos do grão prejudicam poedeiras e porcos quando ele pesa muito na ração.
  it:
    name: Fava
    synonyms: [Baccello]
    care: Cima gli apici ai primi baccelli, così l'afide nero perde il suo posto preferito. Cingi la fila con uno spago contro il vento e raccogli finché l'occhio del seme è chiaro.
    sowing: Semina a file binate in autunno dove l'inverno è mite, altrove appena la terra si lavora.
    soil: Meglio una terra forte e fresca, anche argillosa, purché non acida.
    toxic: Vicina e tannini dei semi danneggiano ovaiole e maiali se abbondano nella razione.
  tr:
    name: Bakla
    synonyms: []
    care: Alt baklalar bağlayınca körpe tepeleri koparın; siyah yaprak biti en sevdiği yeri kaybeder. Rüzgâra karşı sırayı iple çevirin ve tanenin gözü kararmadan toplayın.
    sowing: Kışı ılık yerde güzün, başka yerde toprak tava gelir gelmez çift sıra ekin.
    soil: Asitli olmadıkça ağır, nem tutan, hatta killi toprağı sever.
    toxic: Tanedeki visin ve tanenler, rasyonda çok yer tutarsa yumurta tavuklarına ve domuzlara zarar verir.
  ar:
    name: فول
    synonyms: [باقلاء, باجلا, فول أخضر]
    care: اقطع القمم الغضة عند عقد القرون السفلى لتحرم المنّ الأسود موضعه المفضل. طوّق الخط بخيط اتقاءً للريح، واقطف قبل أن تسودّ سُرّة الحبة.
    sowing: ازرعه في خطوط مزدوجة خريفًا حيث الشتاء معتدل، وإلا فحالما تصلح الأرض للحرث.
    soil: يجود في الأرض الثقيلة الحافظة للرطوبة، ولو طينية، ما لم تكن حامضية.
    toxic: الفيسين والتانينات في البذور تضر الدجاج البياض والخنازير إذا كثرت في العليقة.
