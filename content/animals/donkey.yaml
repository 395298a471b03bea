scientific: Equus asinus
temperatureC: [36.5, 37.8]
weaningDays: [180, 270]
pubertyMonths: [12, 24]
diseases: [hyperlipaemia, laminitis, colic, tetanus, gut-worms, strangles]
text:
  en:
    name: Donkey
    synonyms: [Ass, Jenny, Jack, Burro]
    care: Donkeys hide pain, so dullness or a missed meal is an emergency. Keep bonded friends together and have hooves trimmed about every two months.
    housing: Their coat is not waterproof, so a shelter must always be open. Dry, hard standing keeps the hooves from rotting.
    feeding: Feed mostly barley straw with a little hay or grazing, and never crash-diet a fat donkey. Ragwort, yew, oleander, bracken and acorns are poisonous.
    breeding: Wait until a jenny is at least three before breeding her. Foaling dates vary by weeks, so watch the udder rather than the calendar.
    vaccination: Donkeys follow horse schedules for tetanus and influenza, with rabies where it occurs. Recommendations differ from country to country; confirm them with your vet.
  es:
    name: Burro
    synonyms: [Asno, Borrico, Jumento, Pollino]
    care: El burro oculta el dolor; si está apagado o no come, es una urgencia. No separes a los compañeros y recorta los cascos cada dos meses.
    housing: Su pelo no es impermeable y necesita un refugio siempre abierto. Un suelo duro y seco evita que se pudran los cascos.
    feeding: Da sobre todo paja de cebada con algo de heno o pasto, y nunca hagas ayunar a un burro gordo. Senecio, tejo, adelfa, helecho y bellotas lo intoxican.
    breeding: Espera a que la burra tenga al menos tres años para cubrirla. El parto puede variar semanas; fíjate más en la ubre que en la fecha.
    vaccination: Siguen la pauta del caballo para tétanos e influenza, con rabia donde la haya. Las recomendaciones difieren de país a país; confírmalas con tu veterinario.
  fr:
    name: Âne
    synonyms: [Ânesse, Baudet, Ânon, Bourricot]
    care: L’âne cache sa douleur ; abattement ou repas refusé sont une urgence. Ne séparez pas les compagnons et faites parer les sabots tous les deux mois.
    housing: Son poil n’est pas imperméable, l’abri doit donc rester ouvert. Une aire dure et sèche évite la pourriture des sabots.
    feeding: Donnez surtout de la paille d’orge avec un peu de foin ou d’herbe, sans jamais faire jeûner un âne gras. Séneçon, if, laurier-rose, fougère et glands l’intoxiquent.
    breeding: Attendez que l’ânesse ait au moins trois ans. Le terme varie de plusieurs semaines ; surveillez la mamelle plutôt que le calendrier.
    vaccination: L’âne suit le protocole du cheval pour le tétanos et la grippe, plus la rage là où elle sévit. Les conseils changent de pays en pays ; confirmez-les avec votre vétérinaire.
  de:
    name: Esel
    synonyms: [Hausesel, Eselin, Grautier]
    care: Esel verbergen Schmerzen; Teilnahmslosigkeit oder Futterverweigerung ist ein Notfall. Befreundete Tiere zusammenlassen und die Hufe etwa alle zwei Monate ausschneiden lassen.
    housing: Ihr Fell ist nicht wasserdicht, deshalb muss der Unterstand immer offen sein. Trockener, befestigter Boden beugt Huffäule vor.
    feeding: Vor allem Gerstenstroh mit etwas Heu oder Weide füttern und dicke Esel nie hungern lassen. Kreuzkraut, Eibe, Oleander, Adlerfarn und Eicheln sind giftig.
    breeding: Eine Eselstute frühestens mit drei Jahren decken lassen. Der Termin schwankt um Wochen, daher eher aufs Euter als auf den Kalender achten.
    vaccination: Esel werden wie Pferde gegen Tetanus und Influenza geimpft, in Tollwutgebieten auch dagegen. Die Empfehlungen unterscheiden sich zwischen den Ländern; mit dem Tierarzt abstimmen.
  pt:
    name: Jumento
    synonyms: [Burro, Asno, Jegue, Jerico]
    care: O jumento esconde a dor; apatia ou falta de apetite é emergência. Não separe os companheiros e apare os cascos a cada dois meses.
    housing: O pelo não é impermeável, então o abrigo deve ficar sempre aberto. Piso firme e seco evita que os cascos apodreçam.
    feeding: Dê sobretudo palha com um pouco de feno ou pasto, e nunca ponha um jumento gordo em jejum. Senécio, teixo, espirradeira, samambaia e bolotas o intoxicam.
    breeding: Espere a jumenta ter ao menos três anos para cobri-la. A data do parto varia semanas; observe mais o úbere que o calendário.
    vaccination: Seguem o esquema dos cavalos para tétano e influenza, mais raiva onde ela ocorre. As recomendações diferem de país para país; confirme com seu veterinário.
  it:
    name: Asino
    synonyms: [Somaro, Ciuco, Asina]
    care: L’asino nasconde il dolore; apatia o un pasto saltato sono un’emergenza. Non separare i compagni e fai pareggiare gli zoccoli ogni due mesi.
    housing: Il pelo non è impermeabile, quindi il riparo deve restare sempre aperto. Un fondo duro e asciutto evita che gli zoccoli marciscano.
    feeding: Dai soprattutto paglia d’orzo con poco fieno o pascolo, senza mai far digiunare un asino grasso. Senecione, tasso, oleandro, felce e ghiande lo intossicano.
    breeding: Aspetta che l’asina abbia almeno tre anni. Il parto può spostarsi di settimane; guarda la mammella più del calendario.
    vaccination: Seguono lo schema del cavallo per tetano e influenza, più la rabbia dov’è presente. Le indicazioni differiscono di paese in paese; confermale col tuo veterinario.
  tr:
    name: Eşek
    synonyms: [Merkep, Karakaçan, Sıpa]
    care: Eşek ağrısını belli etmez; durgunluk veya yem yememe acil durumdur. Birbirine alışanları ayırmayın, toynakları iki ayda bir kestirin.
    housing: Tüyü su geçirdiği için barınağı hep açık olmalıdır. Kuru ve sert zemin toynağın çürümesini önler.
    feeding: Ağırlıkla arpa samanı, biraz da kuru ot veya mera verin; şişman eşeği asla aç bırakmayın. Kanarya otu, porsuk, zakkum, eğrelti ve palamut zehirler.
    breeding: Dişiyi en az üç yaşına gelmeden çiftleştirmeyin. Doğum haftalarca oynayabilir; takvimden çok memeye bakın.
    vaccination: Tetanos ve gripte atların takvimi izlenir, kuduz olan yerde o da eklenir. Öneriler ülkeler arasında farklıdır; veterinerinizle doğrulayın.
  ar:
    name: الحمار
    synonyms: [حمير, أتان, جحش, بهيم]
    care: يخفي الحمار ألمه، فخموله أو تركه الأكل حالة طارئة. لا تفرّق بين المتآلفين وقلّم الحوافر كل شهرين تقريبًا.
    housing: شعره لا يصدّ المطر، فليبقَ المأوى مفتوحًا له دائمًا. الأرض الصلبة الجافة تقي الحوافر من التعفن.
    feeding: أطعمه تبن الشعير أساسًا مع قليل من الدريس أو الرعي، ولا تجوّع السمين أبدًا. تسمّمه زهرة الشيخ والطقسوس والدفلى والسرخس وثمار البلوط.
    breeding: انتظر حتى تبلغ الأتان ثلاث سنوات على الأقل قبل تلقيحها. يتفاوت موعد الولادة أسابيع، فراقب الضرع أكثر من التقويم.
    vaccination: تتبع الحمير جدول الخيل في الكزاز والإنفلونزا، ويضاف السعار حيث ينتشر. تختلف التوصيات من دولة لأخرى، فأكّدها مع طبيبك البيطري.
