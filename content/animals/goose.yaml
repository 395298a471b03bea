scientific: Anser anser domesticus
temperatureC: [40.4, 42.0]
pubertyMonths: [9, 12]
diseases: [avian-influenza, derzsys-disease, gut-worms, duck-plague]
text:
  en:
    name: Goose
    synonyms: [Gander, Gosling, Geese]
    care: Geese live long, bond closely and need bathing water to keep their plumage sound. Give ganders space in spring, when they guard fiercely.
    housing: Pasture with a simple strawed shed is enough. For all their noise they cannot beat a fox, so shut them in overnight.
    feeding: Short young grass is the main food, with grit, and wheat in winter. Yew, hemlock, oleander, laburnum and foxglove poison them.
    breeding: Pair birds in autumn for spring eggs, one gander to about three geese. Let the sitter off daily to eat and bathe.
    vaccination: Breeders may be vaccinated against Derzsy’s disease before lay to protect goslings. Practice is not the same in every country, so seek a vet’s advice.
  es:
    name: Ganso
    synonyms: [Oca, Gansa, Ánsar]
    care: Viven mucho, forman lazos fuertes y necesitan bañarse para cuidar el plumaje. Deja espacio al macho en primavera, cuando defiende con furia.
    housing: Basta un prado con un cobertizo sencillo y paja. Por mucho que alboroten no pueden con un zorro; guárdalos de noche.
    feeding: Comen sobre todo hierba corta y tierna, con arenilla, y trigo en invierno. Los envenenan tejo, cicuta, adelfa, laburno y dedalera.
    breeding: Forma los grupos en otoño para la puesta de primavera, un macho por tres gansas. Deja que la que incuba salga cada día a comer y bañarse.
    vaccination: Los reproductores pueden vacunarse de Derzsy antes de la puesta para proteger a las crías. No se hace igual en todos los países; pide consejo veterinario.
  fr:
    name: Oie
    synonyms: [Jars, Oison]
    care: Les oies vivent longtemps, s’attachent et doivent se baigner pour garder un bon plumage. Laissez de l’espace au jars au printemps, quand il monte la garde.
    housing: Un pré et une simple cabane paillée suffisent. Malgré leurs cris, elles ne résistent pas au renard ; rentrez-les la nuit.
    feeding: L’herbe jeune et courte fait l’essentiel, avec du gravier, et du blé en hiver. If, ciguë, laurier-rose, cytise et digitale les empoisonnent.
    breeding: Formez les groupes en automne pour la ponte de printemps, un jars pour trois oies. Laissez l’oie qui couve sortir chaque jour manger et se baigner.
    vaccination: Les reproducteurs peuvent être vaccinés contre Derzsy avant la ponte pour protéger les oisons. L’usage diffère selon les pays ; prenez l’avis d’un vétérinaire.
  de:
    name: Gans
    synonyms: [Ganter, Gänserich, Gössel]
    care: Gänse werden alt, binden sich eng und brauchen Badewasser fürs Gefieder. Im Frühjahr Abstand zum Ganter halten, der dann heftig wacht.
    housing: Weide und ein einfacher eingestreuter Stall reichen. Trotz allen Geschreis sind sie dem Fuchs unterlegen, daher nachts einsperren.
    feeding: Hauptfutter ist kurzes junges Gras, dazu Grit und im Winter Weizen. Eibe, Schierling, Oleander, Goldregen und Fingerhut vergiften sie.
    breeding: Zuchtstämme im Herbst für die Frühjahrsbrut bilden, ein Ganter auf etwa drei Gänse. Die Brütende täglich fressen und baden lassen.
    vaccination: Zuchttiere können vor dem Legen gegen die Derzsysche Krankheit geimpft werden, was die Gössel schützt. Das wird nicht in jedem Land gleich gehandhabt; tierärztlichen Rat einholen.
  pt:
    name: Ganso
    synonyms: [Gansa, Gansinho]
    care: Gansos vivem muito, criam laços fortes e precisam de banho para manter as penas. Dê espaço ao macho na primavera, quando fica bravo.
    housing: Basta um pasto com um galpão simples forrado de palha. Apesar do barulho, não vencem raposas nem cães; recolha-os à noite.
    feeding: O alimento principal é capim baixo e novo, com pedrisco, e grãos no inverno. Teixo, cicuta, espirradeira, laburno e dedaleira os envenenam.
    breeding: Forme os grupos no outono para a postura da primavera, um macho para três gansas. Deixe a gansa choca sair todo dia para comer e se banhar.
    vaccination: Os reprodutores podem ser vacinados contra Derzsy antes da postura para proteger os filhotes. A prática não é igual em todos os países; peça orientação veterinária.
  it:
    name: Oca
    synonyms: [Papero, Ochetta]
    care: Le oche vivono a lungo, si legano molto e devono bagnarsi per curare il piumaggio. Lascia spazio al maschio in primavera, quando fa la guardia.
    housing: Bastano un prato e un semplice ricovero con paglia. Per quanto strepitino non tengono testa alla volpe; chiudile di notte.
    feeding: Mangiano soprattutto erba bassa e tenera, con sassolini, e frumento d’inverno. Le avvelenano tasso, cicuta, oleandro, maggiociondolo e digitale.
    breeding: Forma i gruppi in autunno per le uova di primavera, un maschio ogni tre oche. Lascia che quella in cova esca ogni giorno a mangiare e bagnarsi.
    vaccination: I riproduttori si possono vaccinare contro la Derzsy prima della deposizione per proteggere i paperi. L’uso non è uguale in ogni paese; chiedi un parere veterinario.
  tr:
    name: Kaz
    synonyms: [Kaz palazı, Bodu]
    care: Kazlar uzun yaşar, birbirine bağlanır ve tüyleri için yıkanacak su ister. İlkbaharda yuvayı sertçe koruyan erkeğe fazla yaklaşmayın.
    housing: Çayır ve samanlı basit bir barınak yeter. Ne kadar bağırsalar da tilkiyle baş edemezler; gece içeri alın.
    feeding: Ana besini kısa, taze ottur; taşçık ve kışın buğday ekleyin. Porsuk, baldıran, zakkum, sarısalkım ve yüksükotu kazı zehirler.
    breeding: İlkbahar yumurtası için grupları sonbaharda kurun; üç dişiye bir erkek düşsün. Kuluçkadaki kaz her gün yemeye ve yıkanmaya çıkabilsin.
    vaccination: Palazları korumak için damızlıklar yumurtadan önce Derzsy hastalığına karşı aşılanabilir. Uygulama her ülkede aynı değildir; veteriner görüşü alın.
  ar:
    name: الإوز
    synonyms: [وز, إوزة, وزة]
    care: يعمّر الإوز طويلًا ويألف بعضه ويحتاج ماء للاستحمام يصون ريشه. ابتعد عن الذكر في الربيع حين يحرس بشراسة.
    housing: يكفيه مرعى وسقيفة بسيطة مفروشة بالقش. لا يقوى على الثعلب مهما صاح، فأدخله ليلًا.
    feeding: غذاؤه الأساسي العشب القصير الغض مع الحصى، والقمح شتاءً. يسمّمه الطقسوس والشوكران والدفلى واللابورنوم والقمعية.
    breeding: كوّن المجموعات في الخريف لبيض الربيع، ذكرًا لنحو ثلاث إناث. دع الراقدة تخرج يوميًا لتأكل وتستحم.
    vaccination: يمكن تحصين الأمهات ضد مرض درزي قبل وضع البيض لحماية الصغار. الممارسة ليست واحدة في كل البلدان، فاطلب مشورة بيطرية.
