scientific: Anas platyrhynchos domesticus
temperatureC: [40.4, 42.0]
pubertyMonths: [5, 7]
diseases: [avian-influenza, duck-plague, botulism]
text:
  en:
    name: Duck
    synonyms: [Drake, Duckling, Muscovy]
    care: Ducks need water deep enough to dip the whole head and rinse eyes and nostrils. Never catch them by their fragile legs.
    housing: A low, secure house with a wide door and no perches suits them. Keep drinkers over drainage, or the bedding will be sodden.
    feeding: Feed waterfowl pellets beside water, with enough niacin for ducklings’ legs. Mouldy grain, castor beans, hemlock, nightshade and avocado can be fatal.
    breeding: Run one drake with about five ducks, as too many males injure them. Muscovy eggs take a week longer to hatch than others.
    vaccination: Small flocks are seldom vaccinated, though duck plague and hepatitis vaccines exist. Availability differs by country, so ask a vet about local risk.
  es:
    name: Pato
    synonyms: [Pata, Ánade, Pato criollo]
    care: Necesitan agua donde hundir toda la cabeza y limpiarse ojos y narinas. Nunca los atrapes por las patas, que son frágiles.
    housing: Les va bien una caseta baja y segura, de puerta ancha y sin perchas. Coloca los bebederos sobre un drenaje o empaparán la cama.
    feeding: Da alimento para aves acuáticas junto al agua, con niacina suficiente para las patas de los patitos. Grano mohoso, ricino, cicuta, hierba mora y aguacate pueden ser mortales.
    breeding: Ten un macho por cada cinco hembras, pues el exceso de machos las lastima. Los huevos de pato criollo tardan una semana más.
    vaccination: Las bandadas pequeñas rara vez se vacunan, aunque hay vacunas de peste y hepatitis del pato. La oferta varía por país; pregunta al veterinario por el riesgo local.
  fr:
    name: Canard
    synonyms: [Cane, Caneton, Barbarie]
    care: Il leur faut assez d’eau pour plonger toute la tête et rincer yeux et narines. Ne les attrapez jamais par les pattes, très fragiles.
    housing: Un abri bas et sûr, à large porte et sans perchoir, leur convient. Posez les abreuvoirs sur un caillebotis, sinon la litière sera détrempée.
    feeding: Servez un aliment pour palmipèdes près de l’eau, assez riche en niacine pour les pattes des canetons. Grain moisi, ricin, ciguë, morelle et avocat peuvent être mortels.
    breeding: Comptez un mâle pour cinq canes, car trop de mâles les blessent. Les œufs de Barbarie éclosent une semaine plus tard que les autres.
    vaccination: Les petits élevages sont rarement vaccinés, bien qu’il existe des vaccins contre la peste et l’hépatite du canard. L’offre varie par pays ; interrogez un vétérinaire sur le risque local.
  de:
    name: Ente
    synonyms: [Erpel, Laufente, Warzenente]
    care: Enten brauchen Wasser, in das der ganze Kopf passt, um Augen und Nasenlöcher zu spülen. Nie an den empfindlichen Beinen fangen.
    housing: Ein niedriger, sicherer Stall mit breiter Tür und ohne Stangen genügt. Tränken auf einen Rost stellen, sonst ist die Einstreu ständig nass.
    feeding: Wassergeflügelfutter neben der Tränke reichen, mit genug Niacin für die Beine der Küken. Schimmliges Getreide, Rizinus, Schierling, Nachtschatten und Avocado können tödlich sein.
    breeding: Einen Erpel auf etwa fünf Enten halten, denn zu viele Erpel verletzen sie. Warzenenten brüten eine Woche länger.
    vaccination: Kleine Bestände werden selten geimpft, doch es gibt Impfstoffe gegen Entenpest und Hepatitis. Das Angebot ist je nach Land anders; den Tierarzt nach dem örtlichen Risiko fragen.
  pt:
    name: Pato
    synonyms: [Marreco, Pata, Pato-mudo]
    care: Eles precisam de água onde caiba a cabeça toda, para lavar olhos e narinas. Nunca os pegue pelas pernas, que são frágeis.
    housing: Serve um abrigo baixo e seguro, de porta larga e sem poleiros. Ponha os bebedouros sobre um dreno, ou a cama ficará encharcada.
    feeding: Dê ração de aves aquáticas perto da água, com niacina suficiente para as pernas dos patinhos. Grão mofado, mamona, cicuta, erva-moura e abacate podem ser fatais.
    breeding: Mantenha um macho para umas cinco fêmeas, pois machos demais as machucam. Os ovos do pato-mudo levam uma semana a mais.
    vaccination: Pequenos plantéis raramente são vacinados, embora haja vacinas de peste e hepatite dos patos. A oferta varia por país; pergunte ao veterinário sobre o risco local.
  it:
    name: Anatra
    synonyms: [Anitra, Anatra muta, Anatroccolo]
    care: Serve acqua abbastanza fonda da immergere la testa e sciacquare occhi e narici. Non afferrarle mai per le zampe, che sono fragili.
    housing: Va bene un ricovero basso e sicuro, con porta larga e senza posatoi. Metti gli abbeveratoi su una griglia, o la lettiera sarà fradicia.
    feeding: Dai mangime per palmipedi vicino all’acqua, con niacina sufficiente per le zampe dei piccoli. Granaglie ammuffite, ricino, cicuta, morella e avocado possono essere letali.
    breeding: Tieni un maschio ogni cinque femmine, perché troppi maschi le feriscono. Le uova di anatra muta schiudono una settimana più tardi.
    vaccination: I piccoli gruppi si vaccinano di rado, benché esistano vaccini per peste ed epatite dell’anatra. La disponibilità varia per paese; chiedi al veterinario del rischio locale.
  tr:
    name: Ördek
    synonyms: [Pekin ördeği, Berberi ördeği]
    care: Ördek, gözünü ve burnunu yıkamak için başını tümüyle sokabileceği su ister. Bacakları narindir, asla bacağından yakalamayın.
    housing: Alçak, güvenli, geniş kapılı ve tüneksiz bir barınak uygundur. Sulukları ızgara üstüne koyun, yoksa altlık sırılsıklam olur.
    feeding: Su kuşu yemini suyun yanında verin; palazların bacakları için yeterli niasin gerekir. Küflü tahıl, hint yağı tohumu, baldıran, it üzümü ve avokado öldürebilir.
    breeding: Beş kadar dişiye bir erkek tutun; fazla erkek dişileri yaralar. Berberi ördeğinin yumurtası bir hafta geç çıkar.
    vaccination: Ördek vebası ve hepatit aşıları varsa da küçük sürüler nadiren aşılanır. Bulunan aşılar ülkeye göre değişir; yerel riski veterinere sorun.
  ar:
    name: البط
    synonyms: [بطة, بط مسكوفي, بط بكيني, براك]
    care: يحتاج البط ماء يغمس فيه رأسه كله ليغسل عينيه ومنخريه. لا تمسكه من ساقيه فهما ضعيفتان.
    housing: يناسبه بيت منخفض آمن واسع الباب بلا مجاثم. ضع المشارب فوق مصرف وإلا تشبعت الفرشة بالماء.
    feeding: قدّم علف الطيور المائية قرب الماء، مع نياسين كافٍ لأرجل الصغار. قد تقتله الحبوب المتعفنة وبذور الخروع والشوكران وعنب الديب والأفوكادو.
    breeding: خصّص ذكرًا لنحو خمس إناث، فكثرة الذكور تجرحها. يتأخر فقس بيض المسكوفي أسبوعًا عن غيره.
    vaccination: قلّما تُحصَّن القطعان الصغيرة رغم وجود لقاحين لطاعون البط والتهاب الكبد. يختلف توافرهما بحسب البلد، فاسأل البيطري عن الخطر في منطقتك.
