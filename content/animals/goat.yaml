scientific: Capra hircus
temperatureC: [38.6, 40.0]
weaningDays: [60, 90]
pubertyMonths: [5, 7]
diseases: [gut-worms, enterotoxaemia, coccidiosis, mastitis, peste-des-petits-ruminants, brucellosis]
text:
  en:
    name: Goat
    synonyms: [Doe, Buck, Nanny goat, Billy goat, Kid]
    care: Never keep a goat alone. Trim hooves about every two months and look inside the eyelids, where paleness betrays worms.
    housing: Goats hate rain and need a dry shelter with raised places to lie. Fence high and strong, with no gaps to trap horns.
    feeding: Offer browse, hay from a rack and goat minerals, and lock the grain away. Rhododendron, azalea, yew, oleander and wilted cherry leaves can kill.
    breeding: Does call and wag their tails on heat, mostly as days shorten. Separate buck kids by three months and let young does grow before mating.
    vaccination: Enterotoxaemia and tetanus cover is usually boosted a month before kidding. Other vaccines, such as PPR, depend on your country, so ask a vet.
  es:
    name: Cabra
    synonyms: [Chiva, Chivo, Caprino, Cabrito]
    care: Nunca tengas una cabra sola. Recorta las pezuñas cada dos meses y mira el interior del párpado, cuya palidez delata lombrices.
    housing: Las cabras odian la lluvia y piden un refugio seco con tarimas. Pon una cerca alta y firme, sin huecos donde se traben los cuernos.
    feeding: Ofrece ramoneo, heno en pesebre y minerales para caprino, y guarda el grano bajo llave. Rododendro, azalea, tejo, adelfa y hojas marchitas de cerezo pueden matarlas.
    breeding: En celo balan y agitan la cola, sobre todo al acortarse los días. Aparta los machos a los tres meses y deja crecer a las chivas antes de cubrirlas.
    vaccination: La vacuna de enterotoxemia y tétanos se refuerza un mes antes del parto. Otras, como la de la peste de los pequeños rumiantes, dependen del país; pregunta al veterinario.
  fr:
    name: Chèvre
    synonyms: [Bouc, Chevreau, Cabri, Caprin]
    care: Ne gardez jamais une chèvre seule. Taillez les onglons tous les deux mois et regardez l’intérieur des paupières, dont la pâleur trahit les vers.
    housing: La chèvre déteste la pluie et veut un abri sec avec des couchettes surélevées. Clôturez haut et solide, sans mailles où coincer les cornes.
    feeding: Offrez broussailles, foin au râtelier et minéraux pour caprins, et enfermez le grain. Rhododendron, azalée, if, laurier-rose et feuilles flétries de cerisier peuvent tuer.
    breeding: En chaleur, elle bêle et frétille de la queue, surtout quand les jours raccourcissent. Séparez les mâles à trois mois et laissez grandir les chevrettes avant la saillie.
    vaccination: Le rappel contre l’entérotoxémie et le tétanos se fait un mois avant la mise bas. Les autres vaccins, comme celui de la PPR, dépendent du pays ; demandez au vétérinaire.
  de:
    name: Ziege
    synonyms: [Geiß, Goaß, Ziegenbock, Zicklein]
    care: Ziegen nie einzeln halten. Etwa alle zwei Monate Klauen schneiden und die Lidbindehaut ansehen, deren Blässe Würmer verrät.
    housing: Ziegen hassen Regen und brauchen einen trockenen Stall mit erhöhten Liegeplätzen. Hoch und stabil zäunen, ohne Lücken, in denen Hörner hängen bleiben.
    feeding: Laub, Heu aus der Raufe und Ziegenmineral anbieten, Getreide wegschließen. Rhododendron, Azalee, Eibe, Oleander und welkes Kirschlaub können töten.
    breeding: Brünstige Geißen meckern und wedeln, meist bei kürzer werdenden Tagen. Bockkitze mit drei Monaten abtrennen und Jungziegen vor dem Decken wachsen lassen.
    vaccination: Der Schutz gegen Breiniere und Tetanus wird meist einen Monat vor dem Lammen aufgefrischt. Weitere Impfungen hängen vom Land ab; dazu den Tierarzt fragen.
  pt:
    name: Cabra
    synonyms: [Bode, Cabrito, Caprino, Chibo]
    care: Nunca crie uma cabra sozinha. Apare os cascos a cada dois meses e olhe o interior da pálpebra, cuja palidez denuncia vermes.
    housing: Cabras detestam chuva e pedem abrigo seco com estrados altos. Faça cerca alta e firme, sem vãos que prendam os chifres.
    feeding: Ofereça ramos, feno na manjedoura e sal para caprinos, e tranque os grãos. Azaleia, teixo, espirradeira, mandioca-brava e folhas murchas de cerejeira podem matar.
    breeding: No cio elas berram e abanam a cauda, sobretudo quando os dias encurtam. Separe os machos aos três meses e deixe as cabritas crescerem antes da cobertura.
    vaccination: A vacina de enterotoxemia e tétano costuma ser reforçada um mês antes do parto. As demais dependem do país; pergunte ao veterinário.
  it:
    name: Capra
    synonyms: [Becco, Caprone, Capretto]
    care: Mai tenere una capra da sola. Pareggia gli unghielli ogni due mesi e guarda dentro la palpebra, dove il pallore tradisce i vermi.
    housing: Le capre odiano la pioggia e vogliono un riparo asciutto con ripiani rialzati. Recinta alto e robusto, senza varchi che intrappolino le corna.
    feeding: Offri frasche, fieno in rastrelliera e sali per caprini, e chiudi a chiave i cereali. Rododendro, azalea, tasso, oleandro e foglie appassite di ciliegio possono uccidere.
    breeding: In calore belano e scodinzolano, specie quando le giornate si accorciano. Separa i maschi a tre mesi e lascia crescere le caprette prima della monta.
    vaccination: Il richiamo per enterotossiemia e tetano si fa di solito un mese prima del parto. Gli altri vaccini dipendono dal paese; chiedi al veterinario.
  tr:
    name: Keçi
    synonyms: [Teke, Oğlak, Çebiç, Kıl keçisi]
    care: Keçiyi asla tek başına tutmayın. Tırnakları iki ayda bir kesin ve göz kapağının içine bakın; solukluk iç parazit belirtisidir.
    housing: Keçi yağmuru sevmez; yüksek yatma yerleri olan kuru bir ağıl ister. Çit yüksek ve sağlam olsun, boynuz takılacak aralık kalmasın.
    feeding: Çalı ve dal, yemlikte kuru ot ve keçi minerali verin; tahılı kilit altında tutun. Ormangülü, açelya, porsuk, zakkum ve solmuş kiraz yaprağı öldürebilir.
    breeding: Kızgınlıktaki keçi meler ve kuyruk sallar; teke katımı günler kısalırken yapılır. Erkek oğlakları üç aylıkken ayırın, çebiçleri gelişmeden tekeye vermeyin.
    vaccination: Çelerme ve tetanos aşısı genellikle doğumdan bir ay önce yenilenir. Veba ve çiçek gibi diğer aşılar ülkeye bağlıdır; veterinerinize sorun.
  ar:
    name: الماعز
    synonyms: [عنزة, معزة, معيز, تيس, جدي, عتروس]
    care: لا تربِّ عنزة وحدها أبدًا. قلّم الأظلاف كل شهرين وانظر إلى باطن الجفن، فشحوبه يدل على الديدان.
    housing: يكره الماعز المطر ويحتاج مأوى جافًا فيه مصاطب مرتفعة. اجعل السياج عاليًا متينًا بلا فتحات تعلق فيها القرون.
    feeding: قدّم أغصان الشجيرات والدريس في معلف وأملاحًا خاصة بالماعز، واحفظ الحبوب في مكان مغلق. قد تقتله الدفلى والرودودندرون والأزاليا والطقسوس وأوراق الكرز الذابلة.
    breeding: تثغو العنزة وتهز ذيلها عند الشياع، وأكثره حين يقصر النهار. افصل الذكور في عمر ثلاثة أشهر ودع الإناث تنمو قبل التلقيح.
    vaccination: يُجدَّد لقاح التسمم المعوي والكزاز عادة قبل الولادة بشهر. أما غيره كلقاح الطاعون فيختلف بحسب البلد، فاسأل الطبيب البيطري.
