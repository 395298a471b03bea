botanical: Passiflora edulis
family: Passifloraceae
group: fruit
life: perennial
part: fruit
sun: full
frost: tender
waterEveryDays: 4
harvest: { days: 300, from: transplanting }
soilPh: [6.0, 7.0]
spacingCm: 300
depthCm: 1
weeks:
  startIndoors: [-10, -6]
  plantOut: [2, 10]
problems: [fusarium-wilt, mosaic-virus, anthracnose, fruit-flies, root-knot-nematodes]
text:
  en:
    name: Passion fruit
    synonyms: [Purple granadilla, Passionfruit]
    care: Lead one stem to a strong wire and let the fruiting laterals hang, shortening them after harvest. Yellow kinds need pollen from another vine, by large bees or by hand; ripe fruit drops by itself.
    sowing: Sow fresh seed warm and plant out when the first tendrils show. Vines are worth replacing every few years.
    soil: Sandy loam with plenty of compost, draining well around the collar.
    toxic: Leaves and unripe fruit contain cyanide compounds that can poison browsing goats, sheep and cattle.
  es:
    name: Maracuyá
    synonyms: [Fruta de la pasión, Parchita, Chinola, Gulupa]
    care: Guía un tallo hasta un alambre fuerte, deja colgar las ramas y acórtalas tras la cosecha. El amarillo necesita polen de otra planta, por abejorros o a mano; el fruto maduro cae solo.
    sowing: Siembra semilla fresca con calor y trasplanta al salir los primeros zarcillos. Conviene renovar las plantas cada pocos años.
    soil: Franco arenoso con mucho compost y buen drenaje junto al cuello.
    toxic: Hojas y frutos verdes contienen compuestos de cianuro que pueden intoxicar a cabras, ovejas y vacas al ramonear.
  fr:
    name: Fruit de la passion
    synonyms: [Grenadille, Maracudja]
    care: Menez une tige jusqu'à un fil solide, laissez retomber les rameaux et raccourcissez-les après récolte. Le type jaune exige le pollen d'un autre pied, par xylocopes ou à la main ; mûr, le fruit tombe.
    sowing: Semez des graines fraîches au chaud et plantez aux premières vrilles. Renouvelez les lianes au bout de quelques années.
    soil: Sablo-limoneux, bien pourvu en compost et drainé autour du collet.
    toxic: Feuilles et fruits verts renferment des composés cyanogènes pouvant intoxiquer chèvres, moutons et bovins qui les broutent.
  de:
    name: Passionsfrucht
    synonyms: [Maracuja, Purpurgranadilla]
    care: Einen Trieb zum Spanndraht leiten, die Seitentriebe hängen lassen und nach der Ernte kürzen. Gelbe Sorten brauchen fremden Pollen durch Holzbienen oder von Hand; reife Früchte fallen von selbst.
    sowing: Frische Samen warm aussäen und bei den ersten Ranken auspflanzen. Die Pflanzen alle paar Jahre ersetzen.
    soil: Sandiger Lehm mit viel Kompost und gutem Abzug am Wurzelhals.
    toxic: Blätter und unreife Früchte enthalten Blausäureverbindungen, an denen sich Ziegen, Schafe und Rinder vergiften können.
  pt:
    name: Maracujazeiro
    synonyms: [Maracujá, Maracujá-azedo, Maracujá-roxo]
    care: Conduza uma haste até um arame forte, deixe os ramos caírem em cortina e encurte-os após a safra. O amarelo precisa de pólen de outro pé, por mamangavas ou à mão; maduro, cai sozinho.
    sowing: Semeie sementes frescas no calor e transplante ao surgirem as gavinhas. Vale renovar as plantas a cada poucos anos.
    soil: Franco-arenoso com bastante composto e boa drenagem junto ao colo.
    toxic: Folhas e frutos verdes contêm compostos de cianeto que podem intoxicar caprinos, ovinos e bovinos.
  it:
    name: Frutto della passione
    synonyms: [Maracuja, Granadiglia]
    care: Guida un fusto fino a un filo robusto, lascia ricadere i tralci e accorciali dopo la raccolta. Il tipo giallo richiede polline di un'altra pianta, portato da grosse api o a mano; maturo, cade da sé.
    sowing: Semina semi freschi al caldo e trapianta ai primi viticci. Conviene rinnovare le piante ogni pochi anni.
    soil: Franco-sabbioso con molto compost, ben drenato attorno al colletto.
    toxic: Foglie e frutti acerbi contengono composti cianogenetici che possono intossicare capre, pecore e bovini che li brucano.
  tr:
    name: Çarkıfelek meyvesi
    synonyms: [Pasiflora, Marakuya]
    care: Tek gövdeyi sağlam bir tele çıkarın, yan dalları sarkıtıp hasattan sonra kısaltın. Sarı tipler iri arılarla veya elle başka bitkiden tozlanmalıdır; olgun meyve kendiliğinden düşer.
    sowing: Taze tohumu sıcakta ekin, ilk sülükler çıkınca şaşırtın. Bitkileri birkaç yılda bir yenilemek gerekir.
    soil: Bol kompostlu, kök boğazı çevresinde su tutmayan kumlu tın.
    toxic: Yaprak ve ham meyvelerdeki siyanürlü bileşikler, bunları yiyen keçi, koyun ve sığırı zehirleyebilir.
  ar:
    name: الباشن فروت
    synonyms: [ماراكويا, فاكهة زهرة الآلام, مس فلورا]
    care: وجّه ساقًا واحدة إلى سلك متين ودع الأفرع تتدلى ثم قصّرها بعد الجني. الأصفر يحتاج إلى لقاح نبتة أخرى بالنحل الكبير أو باليد، والثمرة الناضجة تسقط وحدها.
    sowing: ازرع بذورًا طازجة في الدفء وانقلها عند ظهور أول المحاليق. يحسن تجديد النباتات كل بضع سنوات.
    soil: طميية رملية وافرة السماد العضوي جيدة الصرف حول عنق الجذر.
    toxic: في الأوراق والثمار الفجة مركبات سيانيد قد تسمم ما يرعاها من ماعز وأغنام وأبقار.
