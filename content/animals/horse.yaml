scientific: Equus caballus
temperatureC: [37.2, 38.3]
weaningDays: [120, 180]
pubertyMonths: [10, 24]
diseases: [colic, laminitis, tetanus, strangles, gut-worms]
text:
  en:
    name: Horse
    synonyms: [Mare, Stallion, Gelding, Pony, Foal]
    care: Pick out the feet daily and book the farrier about every six weeks. Have the teeth examined once a year.
    housing: Horses need daily turnout with others, a field shelter and an airy stable. Use visible fencing, never barbed wire.
    feeding: Keep forage nearly always available, make changes slowly and never give lawn clippings or cattle feed. Ragwort, even in hay, yew, oleander and sycamore seeds are deadly.
    breeding: Mares cycle as the days lengthen; have an early scan to rule out twins. The foal should stand within an hour and suckle within two.
    vaccination: Every horse needs tetanus cover, and many need influenza, rabies or West Nile too. A vet will match the schedule to your country, as requirements vary.
  es:
    name: Caballo
    synonyms: [Yegua, Potro, Poni, Equino]
    care: Limpia los cascos a diario y llama al herrador cada seis semanas, más o menos. Haz revisar la dentadura una vez al año.
    housing: Necesita salir cada día con otros caballos, un cobertizo y una cuadra aireada. Usa cercas visibles, nunca alambre de púas.
    feeding: Que casi nunca le falte forraje; haz los cambios despacio y no des césped cortado ni concentrado de vacas. Senecio, incluso seco, tejo, adelfa y semillas de arce sicómoro son mortales.
    breeding: La yegua entra en celo al alargarse los días; una ecografía temprana descarta mellizos. El potro debe levantarse en una hora y mamar en dos.
    vaccination: Todo caballo necesita la antitetánica, y muchos también influenza, rabia o virus del Nilo. Un veterinario ajustará el calendario a tu país, ya que las exigencias varían.
  fr:
    name: Cheval
    synonyms: [Jument, Étalon, Hongre, Poney, Poulain]
    care: Curez les pieds chaque jour et faites venir le maréchal toutes les six semaines environ. Faites contrôler les dents une fois par an.
    housing: Il lui faut des sorties quotidiennes en groupe, un abri de pré et une écurie aérée. Choisissez une clôture visible, jamais de barbelés.
    feeding: Laissez du fourrage presque en continu, changez de régime lentement et bannissez tontes de gazon et aliments pour bovins. Séneçon, même sec, if, laurier-rose et samares de sycomore sont mortels.
    breeding: La jument est cyclée quand les jours allongent ; une échographie précoce détecte les jumeaux. Le poulain doit se lever en une heure et téter en deux.
    vaccination: Tout cheval doit être protégé du tétanos, souvent aussi de la grippe, de la rage ou du West Nile. Un vétérinaire adaptera le calendrier à votre pays, les exigences étant variables.
  de:
    name: Pferd
    synonyms: [Ross, Stute, Hengst, Wallach, Pony, Fohlen]
    care: Hufe täglich auskratzen und etwa alle sechs Wochen den Schmied bestellen. Einmal im Jahr die Zähne nachsehen lassen.
    housing: Pferde brauchen täglich Auslauf mit Artgenossen, einen Unterstand und einen luftigen Stall. Gut sichtbar einzäunen, nie mit Stacheldraht.
    feeding: Fast ständig Raufutter anbieten, langsam umstellen und nie Rasenschnitt oder Rinderfutter geben. Tödlich sind Jakobskreuzkraut, auch im Heu, Eibe, Oleander und Bergahornsamen.
    breeding: Stuten rossen bei länger werdenden Tagen; ein früher Ultraschall deckt Zwillinge auf. Das Fohlen soll nach einer Stunde stehen und nach zweien saugen.
    vaccination: Jedes Pferd braucht Tetanusschutz, viele auch Impfungen gegen Influenza, Tollwut oder West-Nil-Virus. Der Tierarzt passt den Plan an, da die Vorgaben je nach Land abweichen.
  pt:
    name: Cavalo
    synonyms: [Égua, Garanhão, Potro, Pônei, Equino]
    care: Limpe os cascos diariamente e chame o ferrador a cada seis semanas, mais ou menos. Mande examinar os dentes uma vez por ano.
    housing: Ele precisa sair todo dia com outros cavalos, de abrigo no pasto e de baia arejada. Use cerca visível, nunca arame farpado.
    feeding: Deixe volumoso quase sempre disponível, mude a dieta devagar e nunca dê aparas de grama ou ração de gado. Senécio, mesmo no feno, crotalária, teixo e espirradeira são mortais.
    breeding: A égua entra no cio quando os dias se alongam; um ultrassom precoce descarta gêmeos. O potro deve levantar em uma hora e mamar em duas.
    vaccination: Todo cavalo precisa da antitetânica, e muitos também das de influenza, raiva ou encefalites. O veterinário ajusta o calendário ao seu país, já que as exigências variam.
  it:
    name: Cavallo
    synonyms: [Cavalla, Giumenta, Stallone, Pony, Puledro]
    care: Pulisci gli zoccoli ogni giorno e chiama il maniscalco ogni sei settimane circa. Fai controllare i denti una volta l’anno.
    housing: Ha bisogno di uscire ogni giorno con altri cavalli, di una tettoia e di una scuderia ariosa. Usa recinzioni visibili, mai filo spinato.
    feeding: Lascia foraggio quasi sempre, cambia dieta lentamente e non dare sfalci di prato o mangime per bovini. Senecione, anche nel fieno, tasso, oleandro e semi di acero montano sono mortali.
    breeding: La cavalla va in calore quando le giornate si allungano; un’ecografia precoce esclude i gemelli. Il puledro deve alzarsi entro un’ora e poppare entro due.
    vaccination: A ogni cavallo serve l’antitetanica, a molti anche i vaccini per influenza, rabbia o West Nile. Il veterinario adatterà il calendario al tuo paese, dato che gli obblighi variano.
  tr:
    name: At
    synonyms: [Kısrak, Aygır, Beygir, Tay, Midilli]
    care: Toynakları her gün temizleyin, nalbantı yaklaşık altı haftada bir çağırın. Dişlerini yılda bir muayene ettirin.
    housing: At her gün başka atlarla dışarı çıkmak, sundurma ve havadar bir ahır ister. Görünür çit kullanın, dikenli tel asla kullanmayın.
    feeding: Önünde hemen hep kaba yem olsun; yemi yavaş değiştirin, biçilmiş çim ve sığır yemi vermeyin. Kurusu dahil kanarya otu, porsuk, zakkum ve dağ akçaağacı tohumu öldürücüdür.
    breeding: Kısrak günler uzarken kızgınlık gösterir; ikiz gebelik için erken ultrason yaptırın. Tay bir saatte kalkmalı, iki saatte emmelidir.
    vaccination: Her ata tetanos, birçoğuna grip, kuduz veya Batı Nil aşısı da gerekir. Şartlar değiştiği için takvimi ülkenize göre veteriner belirler.
  ar:
    name: الخيل
    synonyms: [حصان, فرس, مهر, عود]
    care: نظّف الحوافر يوميًا واستدعِ البيطار كل ستة أسابيع تقريبًا. اعرض الأسنان للفحص مرة في السنة.
    housing: تحتاج الخيل خروجًا يوميًا مع غيرها ومظلة وإسطبلًا جيد التهوية. استعمل سياجًا ظاهرًا وتجنّب الأسلاك الشائكة.
    feeding: أبقِ العلف الخشن متاحًا معظم الوقت وغيّر الغذاء ببطء، ولا تقدّم جزازة النجيل أو علف الأبقار. تقتلها زهرة الشيخ ولو جافة والطقسوس والدفلى وبذور القيقب الدلبي.
    breeding: تدخل الفرس في الشياع حين يطول النهار، والتصوير المبكر يكشف حمل التوائم. ينبغي أن يقف المهر خلال ساعة ويرضع خلال ساعتين.
    vaccination: كل حصان يحتاج لقاح الكزاز، وكثير منها يحتاج لقاحات الإنفلونزا أو السعار أو غرب النيل. يضبط البيطري الجدول وفق بلدك لأن المتطلبات تتفاوت.
