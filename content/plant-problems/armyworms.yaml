kind: pest
text:
  en:
    name: Armyworms
    signs: Masses of striped caterpillars shred leaves within days and fill the whorls of cereals with sawdust-like droppings.
    remedy: Walk the crop twice a week, crush the fuzzy egg masses and keep grassy weeds down. Treat small larvae at dusk with Bacillus thuringiensis or neem, where permitted.
  es:
    name: Gusanos soldado y cogolleros
    signs: Multitud de orugas rayadas destrozan las hojas en días y llenan el cogollo de los cereales de excremento como serrín.
    remedy: Revisa dos veces por semana, aplasta las puestas algodonosas y controla las gramíneas silvestres. Trata las larvas pequeñas al atardecer con Bacillus thuringiensis o nim, donde esté autorizado.
  fr:
    name: Chenilles légionnaires
    signs: Des masses de chenilles rayées déchiquettent les feuilles en quelques jours et emplissent le cornet des céréales d'une sorte de sciure.
    remedy: Inspectez deux fois par semaine, écrasez les pontes duveteuses et limitez les graminées sauvages. Traitez les jeunes larves le soir au Bacillus thuringiensis ou au neem, s'il est autorisé.
  de:
    name: Heerwürmer
    signs: Scharen gestreifter Raupen zerfetzen binnen Tagen die Blätter und füllen die Blatttrichter von Mais und Hirse mit mehligem Kot.
    remedy: Zweimal wöchentlich kontrollieren, die filzigen Gelege zerdrücken und Ungräser kurz halten. Kleine Raupen abends mit Bacillus thuringiensis oder Neem behandeln, soweit zugelassen.
  pt:
    name: Lagartas-militares
    signs: Bandos de lagartas listradas rasgam as folhas em dias e enchem o cartucho dos cereais de fezes como serragem.
    remedy: Vistorie duas vezes por semana, esmague as massas felpudas de ovos e controle os capins. Trate as lagartas pequenas ao entardecer com Bacillus thuringiensis ou nim, onde permitido.
  it:
    name: Nottue defogliatrici
    signs: Masse di bruchi striati lacerano le foglie in pochi giorni e riempiono il cartoccio dei cereali di rosura.
    remedy: Controllare due volte a settimana, schiacciare le ovature feltrose e contenere le graminacee spontanee. Trattare le larve piccole al tramonto con Bacillus thuringiensis o neem, dove consentito.
  tr:
    name: Ordu tırtılları
    signs: Sürü hâlindeki çizgili tırtıllar yaprakları birkaç günde parçalar, tahılların yaprak hunisini talaş gibi pislikle doldurur.
    remedy: Tarlayı haftada iki kez gezin, tüylü yumurta kümelerini ezin, dar yapraklı otları temizleyin. Küçük larvalara akşamüstü Bacillus thuringiensis ya da ruhsatlıysa neem uygulayın.
  ar:
    name: ديدان الحشد
    signs: جموع من يرقات مخططة تمزق الأوراق في أيام وتملأ قلب نباتات الحبوب بفضلات كنشارة الخشب.
    remedy: تفقد الحقل مرتين في الأسبوع، واسحق لطع البيض الزغبية، وكافح الحشائش النجيلية. عالج اليرقات الصغيرة عند الغروب بباسيلس ثورينجينسيس أو النيم حيث يُسمح به.
