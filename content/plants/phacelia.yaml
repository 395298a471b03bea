botanical: Phacelia tanacetifolia
family: Boraginaceae
group: greenManure
life: annual
part: flower
sun: full
frost: halfHardy
harvest: { days: 55, from: sowing }
soilPh: [6.0, 7.5]
depthCm: 1.5
weeks:
  sow: [-2, 16]
autumnWeeks: [-10, -6]
problems: [slugs, white-mould]
text:
  en:
    name: Phacelia
    synonyms: [Lacy phacelia, Fiddleneck]
    care: Unrelated to any common crop, it fits anywhere in a rotation. Dig it in at bud stage or leave a strip for the bees, cutting before seed drops; hard frost turns it into mulch.
    sowing: Broadcast on any bed free for two months and rake in well, since light stops the seed germinating.
    soil: Undemanding, even dry and sandy, and its fine roots leave a crumbly surface.
  es:
    name: Facelia
    synonyms: [Phacelia]
    care: Sin parentesco con los cultivos habituales, cabe en cualquier rotación. Entiérrala en botón o deja una franja para las abejas, cortando antes de que semille; la helada fuerte la convierte en acolchado.
    sowing: Siembra a voleo en cualquier bancal libre dos meses y tápala bien, porque la luz impide que germine.
    soil: Poco exigente, incluso seco y arenoso, y sus raíces finas lo dejan mullido.
  fr:
    name: Phacélie
    synonyms: [Phacélie à feuilles de tanaisie]
    care: Sans parenté avec les cultures courantes, elle s'insère dans toute rotation. Enfouissez-la en boutons ou laissez une bande aux abeilles, fauchée avant les graines ; un gel fort la change en paillis.
    sowing: Semez à la volée sur toute planche libre deux mois et ratissez bien, car la lumière bloque sa germination.
    soil: Peu exigeante, même en sable sec, elle laisse une terre bien émiettée.
  de:
    name: Phazelie
    synonyms: [Phacelia, Bienenfreund, Büschelschön]
    care: Mit keiner üblichen Kultur verwandt, passt sie in jede Fruchtfolge. Knospig einarbeiten oder einen Streifen für die Bienen lassen und vor dem Aussamen mähen; starker Frost macht sie zu Mulch.
    sowing: Auf jedes Beet streuen, das zwei Monate frei ist, und gut einrechen, denn sie ist ein Dunkelkeimer.
    soil: Anspruchslos, auch trocken und sandig; die feinen Wurzeln hinterlassen gute Gare.
  pt:
    name: Facélia
    synonyms: [Phacelia]
    care: Sem parentesco com as culturas comuns, cabe em qualquer rotação. Incorpore em botão ou deixe uma faixa para as abelhas, cortando antes de sementear; a geada forte a transforma em cobertura morta.
    sowing: Semeie a lanço em qualquer canteiro livre por dois meses e cubra bem, pois a luz impede a germinação.
    soil: Pouco exigente, mesmo seco e arenoso, e as raízes finas o deixam fofo.
  it:
    name: Facelia
    synonyms: [Phacelia]
    care: Non imparentata con le colture comuni, entra in ogni rotazione. Interrarla in boccio o lasciarne una fascia alle api, falciando prima che dissemini; il gelo forte la trasforma in pacciamatura.
    sowing: Seminare a spaglio su ogni aiuola libera per due mesi e rastrellare bene, perché la luce blocca la germinazione.
    soil: Poco esigente, anche asciutto e sabbioso, e le radici fini lo lasciano friabile.
  tr:
    name: Arı otu
    synonyms: [Fazelya]
    care: Yaygın ürünlerin hiçbiriyle akraba olmadığından her ekim nöbetine uyar. Tomurcukken gömün ya da arılara bir şerit bırakıp tohum dökmeden biçin; sert don onu malça çevirir.
    sowing: İki ay boş kalacak her tarha serpip iyice tırmıklayın; ışık tohumun çimlenmesini engeller.
    soil: Seçici değildir, kuru kumda bile olur; ince kökleri toprağı ufalar.
  ar:
    name: فاسيليا
    synonyms: [عشبة النحل]
    care: لا قرابة لها بالمحاصيل الشائعة فتناسب أي دورة زراعية. اقلبها عند التبرعم أو اترك شريطًا للنحل وحشّه قبل سقوط البذور، والصقيع الشديد يحيلها غطاءً للتربة.
    sowing: انثرها في أي حوض يفرغ شهرين وغطها جيدًا بالمشط، لأن الضوء يمنع إنباتها.
    soil: تقنع حتى بالجافة الرملية، وجذورها الدقيقة تترك السطح مفتتًا.
