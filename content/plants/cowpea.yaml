botanical: Vigna unguiculata
family: Fabaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 7
harvest:
  days: 80
  from: sowing
soilPh: [5.5, 7.0]
spacingCm: 15
depthCm: 3
weeks:
  sow: [2, 10]
problems: [aphids, weevils, thrips, mosaic-virus, stink-bugs]
text:
  en:
    name: Cowpea
    synonyms: [Black-eyed pea, Black-eyed bean, Southern pea]
    care: It crops through heat and drought that defeat other beans, giving leaves, green pods and dry seed. Freeze the dried harvest for some days or seal it airtight, or weevils will riddle it.
    sowing: Sow when summer has settled or the rains begin, alone or between maize and sorghum.
    soil: Content with poor sand, which it leaves richer in nitrogen.
    toxic: Lush, wet growth can bloat cattle and sheep turned in hungry.
  es:
    name: Caupí
    synonyms: [Carilla, Frijol de carita, Judía de careta]
    care: Produce con un calor y una sequía que vencen a otras judías, y da hojas, vainas y grano. Congela unos días la cosecha seca o guárdala hermética, o el gorgojo la agujereará.
    sowing: Siembra con el verano asentado o al llegar las lluvias, solo o entre maíz y sorgo.
    soil: Se conforma con arena pobre, que deja más rica en nitrógeno.
    toxic: El forraje tierno y mojado puede timpanizar a vacas y ovejas que entran con hambre.
  fr:
    name: Niébé
    synonyms: [Cornille, Haricot à œil noir]
    care: Il produit sous une chaleur sèche fatale aux autres haricots et fournit feuilles, gousses et grains. Congelez quelques jours la récolte sèche ou enfermez-la hermétiquement, sinon les bruches la criblent.
    sowing: Semez une fois l'été installé ou aux premières pluies, seul ou entre maïs et sorgho.
    soil: Se contente d'un sable pauvre, qu'il laisse enrichi en azote.
    toxic: Jeune et mouillé, ce fourrage peut météoriser les bovins et moutons lâchés affamés.
  de:
    name: Augenbohne
    synonyms: [Kuhbohne, Schwarzaugenbohne]
    care: Sie trägt noch bei Hitze und Dürre, wenn andere Bohnen aufgeben, und liefert Blätter, Hülsen und Korn. Die trockene Ernte einige Tage einfrieren oder luftdicht lagern, sonst durchlöchern sie Samenkäfer.
    sowing: Bei beständigem Sommerwetter oder zu Beginn der Regenzeit säen, allein oder zwischen Mais und Hirse.
    soil: Begnügt sich mit armem Sand und hinterlässt ihn stickstoffreicher.
    toxic: Üppiger, nasser Aufwuchs kann hungrige Rinder und Schafe aufblähen.
  pt:
    name: Feijão-de-corda
    synonyms: [Feijão-caupi, Feijão-fradinho, Feijão-frade]
    care: Produz sob calor e seca que derrubam outros feijões, dando folha, vagem e grão. Congele a colheita seca por uns dias ou guarde bem vedada, senão o caruncho fura tudo.
    sowing: Semeie com o verão firme ou nas primeiras chuvas, solteiro ou entre milho e sorgo.
    soil: Contenta-se com areia pobre, que deixa mais rica em nitrogênio.
    toxic: A rama viçosa e molhada pode causar timpanismo em bovinos e ovelhas soltos com fome.
  it:
    name: Fagiolo dall'occhio
    synonyms: [Fagiolina, Vigna]
    care: Produce con un caldo e una siccità che stroncano gli altri fagioli, dando foglie, baccelli e granella. Congela qualche giorno il raccolto secco o chiudilo ermeticamente, altrimenti il tonchio lo buca.
    sowing: Semina a estate avviata o alle prime piogge, da solo o tra mais e sorgo.
    soil: Si accontenta di sabbia povera, che lascia più ricca di azoto.
    toxic: Il foraggio tenero e bagnato può dare meteorismo a bovini e pecore che entrano affamati.
  tr:
    name: Börülce
    synonyms: [Karnıkara]
    care: Başka fasulyeleri yakan sıcak ve kurakta bile yaprak, taze bakla ve tane verir. Kuru ürünü birkaç gün dondurun ya da hava almadan saklayın, yoksa tohum böceği delik deşik eder.
    sowing: Yaz oturunca ya da yağışlar başlayınca tek başına veya mısır ve sorgum arasına ekin.
    soil: Fakir kumla yetinir, üstelik onu azotça zenginleştirir.
    toxic: Gür ve ıslak otu, aç salınan sığır ve koyunlarda şişkinlik yapabilir.
  ar:
    name: لوبياء
    synonyms: [لوبيا, لوبيا عين سوداء, دجر]
    care: تثمر في حرّ وجفاف تعجز فيهما الفاصولياء، وتعطي أوراقًا وقرونًا وحبًّا. جمّد المحصول الجاف أيامًا أو خزّنه محكم الإغلاق وإلا نخره السوس.
    sowing: ازرعها حين يستقر الصيف أو تبدأ الأمطار، وحدها أو بين الذرة الشامية والرفيعة.
    soil: تقنع بالرمل الفقير وتتركه أغنى بالنيتروجين.
    toxic: نموها الغض المبتل قد يسبب النفاخ للأبقار والأغنام إذا رعته جائعة.
