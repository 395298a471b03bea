scientific: Sus scrofa domesticus
temperatureC: [38.7, 39.8]
weaningDays: [28, 56]
pubertyMonths: [6, 7]
diseases: [african-swine-fever, erysipelas, porcine-parvovirus, mange, foot-and-mouth, gut-worms]
text:
  en:
    name: Pig
    synonyms: [Hog, Swine, Sow, Boar, Piglet]
    care: Pigs barely sweat and burn easily, so give them a wallow and shade. Keep company for them and something to root in.
    housing: Provide a draught-free hut deep in straw, with a separate dunging area. Double fencing keeps wild boar and their diseases out.
    feeding: Give a balanced ration and constant water, never meat or catering waste, which is widely banned. Green potatoes, hemlock, bracken, nightshade and cocklebur seedlings are poisonous.
    breeding: A sow on heat stands rigid when you press her back. Give piglets a warm corner where she cannot crush them, and iron if reared indoors.
    vaccination: Breeding stock commonly gets erysipelas, parvovirus and leptospirosis vaccines before service. Ask a pig vet, as the list changes from one country to the next.
  es:
    name: Cerdo
    synonyms: [Chancho, Puerco, Cochino, Marrano, Lechón]
    care: El cerdo apenas suda y se quema al sol; dale barro y sombra. Necesita compañía y algo donde hozar.
    housing: Pon una caseta sin corrientes, con mucha paja y una zona aparte para defecar. La cerca doble frena a los jabalíes y sus enfermedades.
    feeding: Da ración equilibrada y agua constante, nunca carne ni sobras de restaurante, prohibidas en muchos sitios. Son tóxicos las patatas verdes, la cicuta, el helecho, la hierba mora y los brotes de abrojo.
    breeding: La cerda en celo se queda inmóvil al presionarle el lomo. Los lechones necesitan un rincón cálido donde no los aplaste, y hierro si se crían bajo techo.
    vaccination: Los reproductores suelen vacunarse de mal rojo, parvovirus y leptospirosis antes de la monta. Consulta a un veterinario de porcino, pues la lista cambia de un país a otro.
  fr:
    name: Porc
    synonyms: [Cochon, Truie, Verrat, Porcelet]
    care: Le porc transpire à peine et prend des coups de soleil ; offrez-lui bauge et ombre. Il lui faut de la compagnie et de quoi fouir.
    housing: Installez une cabane bien paillée, sans courants d’air, avec un coin à déjections séparé. Une double clôture écarte les sangliers et leurs maladies.
    feeding: Donnez une ration équilibrée et de l’eau en permanence, jamais de viande ni d’eaux grasses, largement interdites. Pommes de terre verdies, ciguë, fougère, morelle et plantules de lampourde sont toxiques.
    breeding: La truie en chaleur se fige quand on lui appuie sur le dos. Offrez aux porcelets un nid chaud à l’abri de l’écrasement, et du fer s’ils vivent en bâtiment.
    vaccination: Les reproducteurs sont couramment vaccinés contre rouget, parvovirose et leptospirose avant la saillie. Consultez un vétérinaire porcin, car la liste change d’un pays à l’autre.
  de:
    name: Schwein
    synonyms: [Sau, Eber, Ferkel, Hausschwein]
    care: Schweine schwitzen kaum und bekommen leicht Sonnenbrand, daher Suhle und Schatten bieten. Sie brauchen Artgenossen und etwas zum Wühlen.
    housing: Eine zugfreie Hütte mit viel Stroh und getrenntem Kotplatz einrichten. Ein doppelter Zaun hält Wildschweine und ihre Seuchen fern.
    feeding: Ausgewogen füttern und stets Wasser anbieten, nie Fleisch oder Speiseabfälle, die vielerorts verboten sind. Giftig sind grüne Kartoffeln, Schierling, Adlerfarn, Nachtschatten und Spitzklettenkeimlinge.
    breeding: Die rauschige Sau steht bei Druck auf den Rücken still. Ferkel brauchen ein warmes Nest, in dem sie nicht erdrückt werden, im Stall auch Eisen.
    vaccination: Zuchttiere werden vor dem Belegen meist gegen Rotlauf, Parvovirose und Leptospirose geimpft. Den Schweinetierarzt fragen, denn die Liste wechselt von Land zu Land.
  pt:
    name: Porco
    synonyms: [Suíno, Porca, Leitão, Cachaço, Varrasco]
    care: O porco quase não sua e se queima ao sol; dê-lhe lama e sombra. Ele precisa de companhia e de onde fuçar.
    housing: Faça um abrigo sem correntes de ar, com muita palha e área separada para dejetos. Cerca dupla afasta javalis e suas doenças.
    feeding: Dê ração balanceada e água constante, nunca carne nem lavagem de restaurante, proibida em muitos lugares. São tóxicos batata esverdeada, cicuta, fedegoso, erva-moura e brotos de carrapichão.
    breeding: A porca no cio fica imóvel quando se aperta seu lombo. Os leitões precisam de um canto quente onde não sejam esmagados, e de ferro se criados confinados.
    vaccination: Reprodutores costumam receber vacinas de erisipela, parvovirose e leptospirose antes da cobertura. Consulte um veterinário de suínos, pois a lista muda de um país para outro.
  it:
    name: Maiale
    synonyms: [Suino, Porco, Scrofa, Verro]
    care: Il maiale suda pochissimo e si scotta; dagli una pozza di fango e ombra. Ha bisogno di compagnia e di qualcosa in cui grufolare.
    housing: Serve una capannina senza spifferi, con molta paglia e una zona a parte per le deiezioni. La doppia recinzione tiene fuori i cinghiali e le loro malattie.
    feeding: Dai una razione bilanciata e sempre acqua, mai carne o avanzi di ristorazione, vietati in molti paesi. Sono velenosi patate verdi, cicuta, felce, erba morella e plantule di nappola.
    breeding: La scrofa in calore si immobilizza se le si preme il dorso. Ai suinetti serve un nido caldo al riparo dallo schiacciamento, e ferro se allevati al chiuso.
    vaccination: I riproduttori si vaccinano di norma per mal rosso, parvovirosi e leptospirosi prima della monta. Senti un veterinario suiatra, perché l’elenco cambia secondo il paese.
  tr:
    name: Domuz
    synonyms: [Evcil domuz]
    care: Domuz neredeyse hiç terlemez ve güneşte kolay yanar; çamur havuzu ve gölge sağlayın. Eşlik edecek bir domuza ve eşeleyecek yere ihtiyaç duyar.
    housing: Cereyansız, bol samanlı bir kulübe ve ayrı bir gübre köşesi hazırlayın. Çift çit yaban domuzlarını ve hastalıklarını dışarıda tutar.
    feeding: Dengeli yem ve sürekli su verin; et ve çoğu yerde yasak olan yemek artıklarını asla vermeyin. Yeşermiş patates, baldıran, eğrelti, it üzümü ve pıtrak fidesi zehirlidir.
    breeding: Kızgınlıktaki dişi, sırtına bastırılınca kıpırdamadan durur. Yavrulara ezilmeyecekleri sıcak bir köşe, kapalıda büyüyorlarsa demir de gerekir.
    vaccination: Damızlıklara aşımdan önce genellikle yılancık, parvovirüs ve leptospiroz aşısı yapılır. Liste her ülkede farklı olduğundan veterinere danışın.
  ar:
    name: الخنزير
    synonyms: [حلوف, خنازير, خنوص]
    care: الخنزير لا يكاد يعرق وتحرقه الشمس بسهولة، فوفّر له بركة طين وظلًا. يحتاج إلى رفقة وإلى ما ينبش فيه.
    housing: هيّئ كوخًا بلا تيارات هواء كثير القش مع ركن منفصل للروث. السياج المزدوج يبعد الخنازير البرية وأمراضها.
    feeding: قدّم عليقة متوازنة وماء دائمًا، ولا تقدّم اللحم أو فضلات المطاعم المحظورة في بلدان كثيرة. تسمّمه البطاطس المخضرّة والشوكران والسرخس وعنب الديب وبادرات الشبيط.
    breeding: تثبت الأنثى في مكانها وقت الشياع عند الضغط على ظهرها. تحتاج الصغار ركنًا دافئًا لا تُسحق فيه، وحديدًا إن رُبّيت في الداخل.
    vaccination: تُحصَّن حيوانات التربية عادة ضد الحمرة والبارفو والبريميات قبل التلقيح. راجع طبيبًا بيطريًا لأن القائمة تتغير من بلد إلى آخر.
