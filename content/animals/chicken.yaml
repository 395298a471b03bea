scientific: Gallus gallus domesticus
temperatureC: [40.6, 41.7]
pubertyMonths: [4, 6]
diseases: [coccidiosis, red-mite, newcastle-disease, avian-influenza, mareks-disease, gut-worms]
text:
  en:
    name: Chicken
    synonyms: [Hen, Cockerel, Rooster, Chook]
    care: Collect eggs daily and provide a dry dust bath. Laying pauses during the moult and on short winter days.
    housing: Shut hens in at dusk in a ventilated, fox-proof coop. Set perches higher than the nest boxes, with one box to four hens.
    feeding: Give layers’ feed with grit and oyster shell on the side, and chick feed to the young. Avocado, green potato, raw dried beans, yew and foxglove are poisonous.
    breeding: One cockerel keeps about ten hens’ eggs fertile. Move a broody to a quiet nest, or turn incubator eggs until the last three days.
    vaccination: Chicks are best vaccinated against Marek’s at the hatchery, and Newcastle vaccination is compulsory in some places. Check with a vet, because each country has its own rules.
  es:
    name: Gallina
    synonyms: [Pollo, Gallo, Ponedora]
    care: Recoge los huevos a diario y ofrece un baño de tierra seca. La puesta se detiene con la muda y los días cortos.
    housing: Enciérralas al anochecer en un gallinero ventilado y a prueba de zorros. Pon las perchas más altas que los nidos, uno por cada cuatro gallinas.
    feeding: Da alimento de postura con piedrecillas y conchilla aparte, y de iniciación a los pollitos. Son tóxicos el aguacate, la patata verde, los frijoles crudos, el tejo y la dedalera.
    breeding: Un gallo basta para unas diez gallinas. Lleva la clueca a un nido tranquilo, o voltea los huevos en la incubadora hasta los tres últimos días.
    vaccination: La vacuna de Marek se pone al nacer, y la de Newcastle es obligatoria en algunos lugares. Confírmalo con un veterinario, porque cada país tiene sus normas.
  fr:
    name: Poule
    synonyms: [Poulet, Coq, Poussin, Pondeuse]
    care: Ramassez les œufs chaque jour et prévoyez un bain de poussière sec. La ponte s’arrête pendant la mue et les jours courts.
    housing: Enfermez-les au crépuscule dans un poulailler aéré, à l’épreuve du renard. Placez les perchoirs plus haut que les pondoirs, un nid pour quatre poules.
    feeding: Donnez un aliment pondeuse avec gravier et coquilles d’huître à part, et un aliment démarrage aux poussins. Avocat, pomme de terre verte, haricots secs crus, if et digitale sont toxiques.
    breeding: Un coq suffit pour une dizaine de poules. Installez la poule qui couve au calme, ou retournez les œufs en incubateur jusqu’aux trois derniers jours.
    vaccination: Le vaccin de Marek se fait au couvoir, et celui de Newcastle est parfois obligatoire. Vérifiez auprès d’un vétérinaire, chaque pays ayant ses règles.
  de:
    name: Huhn
    synonyms: [Henne, Hahn, Gockel, Hendl, Küken]
    care: Eier täglich einsammeln und ein trockenes Staubbad anbieten. In der Mauser und an kurzen Wintertagen ruht das Legen.
    housing: Hühner abends in einen luftigen, fuchs- und mardersicheren Stall sperren. Sitzstangen höher als die Nester anbringen, ein Nest für vier Hennen.
    feeding: Legefutter geben, dazu Magensteinchen und Muschelschalen, den Küken Starterfutter. Giftig sind Avocado, grüne Kartoffeln, rohe Bohnen, Eibe und Fingerhut.
    breeding: Ein Hahn genügt für etwa zehn Hennen. Die Glucke ruhig setzen oder die Eier im Brüter bis auf die letzten drei Tage wenden.
    vaccination: Gegen Marek wird am besten in der Brüterei geimpft, gegen Newcastle besteht etwa in Deutschland Impfpflicht. Beim Tierarzt nachfragen, da jedes Land eigene Regeln hat.
  pt:
    name: Galinha
    synonyms: [Frango, Galo, Pinto, Poedeira]
    care: Recolha os ovos todo dia e ofereça um banho de terra seca. A postura para na muda e nos dias curtos.
    housing: Feche-as ao anoitecer num galinheiro ventilado e à prova de predadores. Ponha os poleiros acima dos ninhos, um ninho para quatro galinhas.
    feeding: Dê ração de postura com pedrisco e casca de ostra à parte, e ração inicial aos pintos. Abacate, batata verde, feijão cru, mamona e dedaleira são tóxicos.
    breeding: Um galo dá conta de umas dez galinhas. Leve a galinha choca a um ninho sossegado, ou vire os ovos na chocadeira até os três últimos dias.
    vaccination: A vacina de Marek é dada no incubatório, e a de Newcastle é obrigatória em alguns lugares. Confirme com um veterinário, pois cada país tem suas regras.
  it:
    name: Gallina
    synonyms: [Pollo, Gallo, Pulcino, Ovaiola]
    care: Raccogli le uova ogni giorno e offri un bagno di polvere asciutto. La deposizione si ferma con la muta e le giornate corte.
    housing: Chiudile al tramonto in un pollaio aerato, a prova di volpe e faina. Metti i posatoi più in alto dei nidi, con un nido ogni quattro galline.
    feeding: Dai mangime per ovaiole con sassolini e gusci d’ostrica a parte, e mangime primo periodo ai pulcini. Avocado, patate verdi, fagioli crudi, tasso e digitale sono velenosi.
    breeding: Un gallo basta per una decina di galline. Sposta la chioccia in un nido tranquillo, o gira le uova in incubatrice fino agli ultimi tre giorni.
    vaccination: Il vaccino per la Marek si fa in incubatoio, quello per la Newcastle è talvolta obbligatorio. Verifica con un veterinario, perché ogni paese ha le sue regole.
  tr:
    name: Tavuk
    synonyms: [Horoz, Civciv, Piliç, Yarka]
    care: Yumurtaları her gün toplayın ve kuru bir toz banyosu sağlayın. Tüy dökümünde ve kısa kış günlerinde yumurta kesilir.
    housing: Akşam olunca havadar, tilki ve sansar girmez bir kümese kapatın. Tünekleri folluklardan yükseğe koyun; dört tavuğa bir folluk yeter.
    feeding: Yumurta yeminin yanında taşçık ve istiridye kabuğu, civcivlere başlangıç yemi verin. Avokado, yeşil patates, çiğ kuru fasulye, porsuk ve yüksükotu zehirlidir.
    breeding: On kadar tavuğa bir horoz yeter. Gurk tavuğu sakin bir yuvaya alın ya da makinedeki yumurtaları son üç güne dek çevirin.
    vaccination: Marek aşısı kuluçkahanede yapılır; yalancı veba aşısı bazı yerlerde zorunludur. Her ülkenin kuralı ayrı olduğundan veterinerden teyit alın.
  ar:
    name: الدجاج
    synonyms: [فراخ, جاج, دياي, ديك, كتكوت, صوص]
    care: اجمع البيض يوميًا ووفّر حمّام تراب جافًا. يتوقف البيض أثناء القلش وفي أيام الشتاء القصيرة.
    housing: أغلق عليه عند الغروب في قنّ مهوّى لا تدخله الثعالب. اجعل المجاثم أعلى من الأعشاش، وخصّص عشًا لكل أربع دجاجات.
    feeding: قدّم علف البياض مع الحصى ومجروش الصدف، وعلفًا بادئًا للكتاكيت. يسمّمه الأفوكادو والبطاطس الخضراء والفاصولياء النيئة والخروع والقمعية.
    breeding: يكفي ديك واحد لنحو عشر دجاجات. انقل الدجاجة الراقدة إلى عش هادئ، أو قلّب بيض الحاضنة حتى الأيام الثلاثة الأخيرة.
    vaccination: يُعطى لقاح ماريك في المفرخة، ولقاح نيوكاسل إلزامي في بعض الأماكن. تحقّق من الطبيب البيطري، فلكل بلد قواعده.
