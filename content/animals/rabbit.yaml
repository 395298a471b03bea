scientific: Oryctolagus cuniculus domesticus
temperatureC: [38.5, 40.0]
weaningDays: [35, 56]
pubertyMonths: [4, 8]
diseases: [myxomatosis, rabbit-haemorrhagic-disease, gut-stasis, coccidiosis, flystrike, mange]
text:
  en:
    name: Rabbit
    synonyms: [Bunny, Doe, Buck, Kit]
    care: Check teeth, claws and rear end often. Lift with the hindquarters supported, never by the ears.
    housing: Give room to hop and stand upright, a hiding place and a solid resting floor. Heat kills rabbits sooner than cold, so shade the hutch.
    feeding: Hay should make up most of the diet, with greens introduced slowly and few pellets. Foxglove, yew, rhubarb leaves, potato tops and flower bulbs are poisonous.
    breeding: Take the doe to the buck, since mating itself triggers ovulation. Add a nest box in her last week and expect her to nurse only once or twice daily.
    vaccination: Myxomatosis and both strains of haemorrhagic disease are usually covered yearly. Not every country licenses these vaccines, so ask a vet what yours allows.
  es:
    name: Conejo
    synonyms: [Coneja, Gazapo]
    care: Revisa a menudo dientes, uñas y trasero. Levántalo sosteniendo los cuartos traseros, nunca por las orejas.
    housing: Dale sitio para saltar y erguirse, un escondite y un suelo liso de descanso. El calor lo mata antes que el frío; pon la conejera a la sombra.
    feeding: El heno debe ser casi toda la dieta, con verde introducido poco a poco y escaso granulado. Dedalera, tejo, hojas de ruibarbo, matas de patata y bulbos de flor son tóxicos.
    breeding: Lleva la coneja al macho, pues la monta provoca la ovulación. Pon el nido la última semana; solo amamanta una o dos veces al día.
    vaccination: Se suele vacunar cada año de mixomatosis y de las dos cepas de enfermedad hemorrágica. No todos los países autorizan estas vacunas; pregunta al veterinario por el tuyo.
  fr:
    name: Lapin
    synonyms: [Lapine, Lapereau]
    care: Contrôlez souvent dents, griffes et arrière-train. Soulevez-le en soutenant le bassin, jamais par les oreilles.
    housing: Donnez-lui la place de bondir et de se dresser, une cachette et un sol plein. La chaleur le tue plus vite que le froid ; ombragez le clapier.
    feeding: Le foin doit dominer, avec de la verdure introduite lentement et peu de granulés. Digitale, if, feuilles de rhubarbe, fanes de pomme de terre et bulbes à fleurs sont toxiques.
    breeding: Portez la lapine chez le mâle, car la saillie déclenche l’ovulation. Posez la boîte à nid la dernière semaine ; elle n’allaite qu’une ou deux fois par jour.
    vaccination: On vaccine en général chaque année contre la myxomatose et les deux souches de VHD. Tous les pays n’autorisent pas ces vaccins ; renseignez-vous auprès d’un vétérinaire.
  de:
    name: Kaninchen
    synonyms: [Stallhase, Karnickel, Häsin, Rammler]
    care: Zähne, Krallen und Afterregion oft kontrollieren. Beim Hochheben das Hinterteil stützen, nie an den Ohren fassen.
    housing: Platz zum Hoppeln und Aufrichten, ein Versteck und festen Boden bieten. Hitze tötet Kaninchen eher als Kälte, daher den Stall beschatten.
    feeding: Heu ist die Hauptnahrung, dazu langsam angefüttertes Grün und wenig Pellets. Giftig sind Fingerhut, Eibe, Rhabarberblätter, Kartoffelkraut und Blumenzwiebeln.
    breeding: Die Häsin zum Rammler bringen; erst der Deckakt löst den Eisprung aus. In der letzten Woche eine Wurfkiste geben; gesäugt wird nur ein- bis zweimal täglich.
    vaccination: Gegen Myxomatose und beide RHD-Stämme wird meist jährlich geimpft. Nicht jedes Land lässt diese Impfstoffe zu; Auskunft gibt der Tierarzt.
  pt:
    name: Coelho
    synonyms: [Coelha, Láparo]
    care: Confira com frequência dentes, unhas e traseiro. Levante-o apoiando a garupa, nunca pelas orelhas.
    housing: Dê espaço para saltar e ficar em pé, uma toca e piso liso para descanso. O calor mata antes do frio; deixe a coelheira na sombra.
    feeding: O feno deve ser a base, com verdes introduzidos aos poucos e pouca ração. Dedaleira, teixo, folha de ruibarbo, rama de batata e bulbos de flores são tóxicos.
    breeding: Leve a coelha ao macho, pois a monta provoca a ovulação. Ponha o ninho na última semana; ela só amamenta uma ou duas vezes por dia.
    vaccination: Costuma-se vacinar todo ano contra mixomatose e as duas cepas da doença hemorrágica. Nem todo país autoriza essas vacinas; informe-se com um veterinário.
  it:
    name: Coniglio
    synonyms: [Coniglia, Coniglietto]
    care: Controlla spesso denti, unghie e posteriore. Sollevalo sostenendo il bacino, mai per le orecchie.
    housing: Dagli spazio per saltare e alzarsi, un nascondiglio e un fondo pieno. Il caldo lo uccide prima del freddo; ombreggia la conigliera.
    feeding: Il fieno deve prevalere, con verde introdotto per gradi e poco pellet. Digitale, tasso, foglie di rabarbaro, fusti di patata e bulbi da fiore sono velenosi.
    breeding: Porta la femmina dal maschio, poiché è la monta a indurre l’ovulazione. Metti il nido nell’ultima settimana; allatta solo una o due volte al giorno.
    vaccination: Di solito si vaccina ogni anno per mixomatosi e per i due ceppi di malattia emorragica. Non tutti i paesi autorizzano questi vaccini; informati dal veterinario.
  tr:
    name: Tavşan
    synonyms: [Ada tavşanı, Evcil tavşan]
    care: Dişlerine, tırnaklarına ve arkasına sık sık bakın. Kalçasını destekleyerek kaldırın, asla kulağından tutmayın.
    housing: Zıplayıp dikilebileceği alan, saklanma yeri ve düz bir dinlenme zemini verin. Tavşanı soğuktan önce sıcak öldürür; kafesi gölgeye koyun.
    feeding: Yemin çoğu kuru ot olsun; yeşilliğe yavaş alıştırın, peleti az verin. Yüksükotu, porsuk, ravent yaprağı, patates sapı ve çiçek soğanları zehirlidir.
    breeding: Dişiyi erkeğin yanına götürün; yumurtlamayı çiftleşme başlatır. Son hafta yuva kutusu koyun; ana günde yalnızca bir iki kez emzirir.
    vaccination: Miksomatoza ve kanamalı hastalığın iki türüne karşı genellikle yılda bir aşı yapılır. Bu aşılar her ülkede ruhsatlı değildir; veterinerden öğrenin.
  ar:
    name: الأرانب
    synonyms: [أرنب, قنية, خرنق]
    care: افحص الأسنان والمخالب والمؤخرة باستمرار. احمل الأرنب مسندًا مؤخرته، ولا ترفعه من أذنيه.
    housing: وفّر مساحة للقفز والوقوف ومخبأ وأرضية مصمتة للراحة. الحر يقتل الأرانب قبل البرد، فظلّل القفص.
    feeding: ليكن الدريس معظم الغذاء، مع خضرة تُدخل تدريجيًا وقليل من العلف المحبب. تسمّمها القمعية والطقسوس وأوراق الراوند وعروش البطاطس وأبصال الزينة.
    breeding: انقل الأنثى إلى الذكر، فالتزاوج نفسه يحفز الإباضة. ضع صندوق الولادة في الأسبوع الأخير، وهي لا ترضع إلا مرة أو مرتين يوميًا.
    vaccination: يُحصَّن عادة كل سنة ضد الورم المخاطي وسلالتي النزف الفيروسي. لا ترخّص كل الدول هذه اللقاحات، فاستفسر من طبيب بيطري.
